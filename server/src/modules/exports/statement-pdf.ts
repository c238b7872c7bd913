import { buffer } from 'node:stream/consumers'
import PDFDocument from 'pdfkit'
import { COLORS } from './colors.js'
import { drawText, measureText, registerFonts, toPrintableText } from './pdf-text.js'
import type { Statement, StatementLine } from './statement.js'
import { EXPORT_TEXTS } from './texts.js'

// Each `draw…` function takes the `y` of its top and returns the `y` of its bottom, in points.

type Pdf = PDFKit.PDFDocument

const MARGIN = 48
const PADDING = 18
const GAP = 12
const RADIUS = 4
const PAGE = { x: MARGIN, width: 595.28 - 2 * MARGIN }
const CARD = { x: PAGE.x + PADDING, width: PAGE.width - 2 * PADDING }
const FOOTER_Y = 792
const OVERLINE = { variant: 'overline', color: 'textSecondary' } as const

function drawRule(pdf: Pdf, y: number, color: string): void {
  pdf.rect(PAGE.x, y, PAGE.width, 0.75).fill(color)
}

/** Starts a new page if `height` does not fit below `y`. Returns where to draw. */
function reserveSpace(pdf: Pdf, y: number, height: number): number {
  if (y + height <= FOOTER_Y - GAP) return y
  pdf.addPage()
  return MARGIN
}

function drawPageFrame(pdf: Pdf, statement: Statement): void {
  pdf.rect(0, 0, pdf.page.width, pdf.page.height).fill(COLORS.surface)
  drawRule(pdf, FOOTER_Y, COLORS.border)
  const options = { ...PAGE, variant: 'footnote', color: 'textSecondary' } as const
  drawText(pdf, statement.issuedText, FOOTER_Y + 10, options)
  drawText(pdf, 'Sanggar', FOOTER_Y + 10, { ...options, align: 'right' })
}

function drawHeader(pdf: Pdf, statement: Statement, y: number): number {
  pdf.save().translate(PAGE.x, y).scale(0.6)
  pdf.path('M28 3 L53 28 L28 53 L3 28 Z').lineWidth(4).lineJoin('round').stroke(COLORS.text)
  pdf.circle(28, 28, 8).fill(COLORS.accent).restore()

  const box = { x: PAGE.x + 44, width: PAGE.width - 44 }
  drawText(pdf, EXPORT_TEXTS[statement.language].statement, y + 1, { ...box, ...OVERLINE })
  y = drawText(pdf, statement.agencyName, y + 14, { ...box, variant: 'subtitle' })
  const name = toPrintableText(statement.displayName)
  const isNameLegible = /[\p{L}\p{N}]/u.test(name)
  y = drawText(pdf, isNameLegible ? name : statement.handle, y + 20, { ...PAGE, variant: 'title' })
  return drawText(pdf, `@${statement.handle}`, y + 2, {
    ...PAGE,
    variant: 'body',
    color: 'textSecondary',
  })
}

function drawNet(pdf: Pdf, statement: Statement, y: number): number {
  const height = 92
  pdf.roundedRect(PAGE.x, y, PAGE.width, height, RADIUS).fill(COLORS.text)
  const label = `${EXPORT_TEXTS[statement.language].net} · ${statement.periodText}`
  const options = { ...CARD, variant: 'overline', color: 'inverseTextSecondary' } as const
  drawText(pdf, label, y + PADDING, options)
  drawText(pdf, statement.levelText, y + PADDING, { ...options, align: 'right' })
  drawText(pdf, statement.netText, y + 35, { ...CARD, variant: 'amount', color: 'inverseText' })
  if (!statement.notice) return y + height

  y += height + GAP
  pdf.roundedRect(PAGE.x, y, PAGE.width, 34, RADIUS).fill(COLORS.warningSurface)
  drawText(pdf, statement.notice, y + 10, { ...CARD, variant: 'body', color: 'warning' })
  return y + 34
}

function drawFigures(pdf: Pdf, figures: StatementLine[], y: number): number {
  const height = 70
  const width = CARD.width / figures.length
  pdf.roundedRect(PAGE.x, y, PAGE.width, height, RADIUS).fill(COLORS.background)
  for (const [index, { label, value }] of figures.entries()) {
    const box = { x: CARD.x + index * width, width }
    drawText(pdf, label, y + 15, { ...box, ...OVERLINE })
    drawText(pdf, value, y + 29, { ...box, variant: 'title' })
  }
  return y + height
}

function drawLine(pdf: Pdf, { label, detail, value }: StatementLine, y: number): number {
  const box = { x: PAGE.x, width: PAGE.width - 150 }
  const detailOptions = { ...box, variant: 'footnote', color: 'textSecondary' } as const
  const height = 32 + (detail ? measureText(pdf, detail, detailOptions) : 0)
  y = reserveSpace(pdf, y, height)
  drawRule(pdf, y, COLORS.border)
  drawText(pdf, label, y + 9, { ...box, variant: 'body' })
  drawText(pdf, value, y + 9, { ...PAGE, variant: 'body', align: 'right' })
  if (detail) drawText(pdf, detail, y + 24, detailOptions)
  return y + height
}

function drawBreakdown(pdf: Pdf, statement: Statement, y: number): number {
  const texts = EXPORT_TEXTS[statement.language]
  y = drawText(pdf, texts.breakdown, y, { ...PAGE, ...OVERLINE }) + 7
  for (const line of statement.lines) y = drawLine(pdf, line, y)
  y = reserveSpace(pdf, y, 30)
  drawRule(pdf, y, COLORS.text)
  drawText(pdf, texts.net, y + 10, { ...PAGE, variant: 'subtitle' })
  return drawText(pdf, statement.netText, y + 10, { ...PAGE, variant: 'subtitle', align: 'right' })
}

function drawNextLevel(pdf: Pdf, nextLevel: NonNullable<Statement['nextLevel']>, y: number): void {
  const rowHeight = 32
  const height = 46 + nextLevel.requirements.length * rowHeight
  y = reserveSpace(pdf, y, height)
  pdf.roundedRect(PAGE.x, y, PAGE.width, height, RADIUS).fill(COLORS.background)
  drawText(pdf, nextLevel.title, y + 15, { ...CARD, ...OVERLINE })
  for (const [index, { label, value, ratio }] of nextLevel.requirements.entries()) {
    const rowY = y + 36 + index * rowHeight
    drawText(pdf, label, rowY, { ...CARD, variant: 'body' })
    drawText(pdf, value, rowY, { ...CARD, variant: 'body', align: 'right' })
    pdf.rect(CARD.x, rowY + 18, CARD.width, 4).fill(COLORS.border)
    pdf
      .rect(CARD.x, rowY + 18, CARD.width * ratio, 4)
      .fill(ratio < 1 ? COLORS.accent : COLORS.success)
  }
}

export function renderStatementPdf(statement: Statement): Promise<Buffer> {
  const title = EXPORT_TEXTS[statement.language].statement
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    lang: statement.language,
    info: {
      Title: `${title} · @${statement.handle} · ${statement.periodText}`,
      Creator: 'Sanggar',
    },
  })
  registerFonts(pdf)
  pdf.on('pageAdded', () => drawPageFrame(pdf, statement)).addPage()

  let y = drawHeader(pdf, statement, MARGIN)
  y = drawNet(pdf, statement, y + PADDING)
  y = drawFigures(pdf, statement.figures, y + GAP)
  y = drawBreakdown(pdf, statement, y + 2 * GAP)
  if (statement.nextLevel) drawNextLevel(pdf, statement.nextLevel, y + 2 * GAP)
  pdf.end()
  return buffer(pdf)
}
