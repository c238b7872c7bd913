import type { Statement, StatementLine } from './statement.js'
import { EXPORT_TEXTS } from './texts.js'

function formatLine({ label, detail, value }: StatementLine): string {
  return `${label}${detail ? ` (${detail})` : ''}: ${value}`
}

/** Plain text without markup, because each chat app has its own. */
export function formatStatementText(statement: Statement): string {
  const texts = EXPORT_TEXTS[statement.language]
  const { nextLevel, notice } = statement
  const paragraphs = [
    [
      `${texts.statement} · ${statement.periodText}`,
      `${statement.displayName} (@${statement.handle})`,
      statement.agencyName,
    ],
    statement.figures.map(formatLine),
    statement.lines.map(formatLine),
    [formatLine({ label: texts.net, value: statement.netText }), ...(notice ? [notice] : [])],
    ...(nextLevel ? [[nextLevel.title, ...nextLevel.requirements.map(formatLine)]] : []),
  ]
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n')
}
