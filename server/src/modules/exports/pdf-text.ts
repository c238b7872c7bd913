import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { create as createFont, type Font } from 'fontkit'
import { COLORS } from './colors.js'

function readFont(path: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}`))
}

const FONTS = {
  regular: readFont('inter-tight/400Regular/InterTight_400Regular.ttf'),
  semiBold: readFont('inter-tight/600SemiBold/InterTight_600SemiBold.ttf'),
  mono: readFont('ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf'),
}
const regularFont = createFont(FONTS.regular) as Font

const TEXT_STYLES = {
  amount: { font: 'semiBold', size: 34 },
  title: { font: 'semiBold', size: 22 },
  subtitle: { font: 'semiBold', size: 14 },
  body: { font: 'regular', size: 11.5 },
  footnote: { font: 'regular', size: 9.5 },
  overline: { font: 'mono', size: 8.5 },
}

export type TextOptions = {
  variant: keyof typeof TEXT_STYLES
  x: number
  width: number
  color?: keyof typeof COLORS
  align?: 'left' | 'right'
}

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const [name, content] of Object.entries(FONTS)) pdf.registerFont(name, content)
}

/** Converts decorative letters to plain ones, drops emoji, and marks other missing glyphs. */
export function toPrintableText(text: string): string {
  const characters = Array.from(text.normalize('NFKC').replace(/\s+/g, ' '), (character) => {
    if (regularFont.hasGlyphForCodePoint(character.codePointAt(0)!)) return character
    return /[\p{L}\p{N}]/u.test(character) ? '?' : ''
  })
  return characters.join('').replace(/ +/g, ' ').trim()
}

function applyStyle(pdf: PDFKit.PDFDocument, options: TextOptions): PDFKit.Mixins.TextOptions {
  const { font, size } = TEXT_STYLES[options.variant]
  pdf
    .font(font)
    .fontSize(size)
    .fillColor(COLORS[options.color ?? 'text'])
  const characterSpacing = options.variant === 'overline' ? 0.85 : 0
  return { width: options.width, align: options.align, characterSpacing }
}

export function measureText(pdf: PDFKit.PDFDocument, text: string, options: TextOptions): number {
  return pdf.heightOfString(toPrintableText(text), applyStyle(pdf, options))
}

/** Draws wrapped text with its top at `y`, and returns the `y` of its bottom. */
export function drawText(
  pdf: PDFKit.PDFDocument,
  text: string,
  y: number,
  options: TextOptions,
): number {
  const printableText = toPrintableText(options.variant === 'overline' ? text.toUpperCase() : text)
  pdf.text(printableText, options.x, y, applyStyle(pdf, options))
  return pdf.y
}
