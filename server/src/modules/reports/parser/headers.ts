import { createHash } from 'node:crypto'
import { getDisplayText, type Cell } from './sheet.js'
import { REPORT_FIELDS, type ColumnMapping, type ReportField } from './types.js'

export function normalizeHeader(cell: Cell): string {
  return getDisplayText(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_'’‘`ʼ-]|\u0301/gu, '')
    .replace(/:+$/, '')
}

function createAliases(...lists: string[]): string[] {
  return lists.flatMap((list) => list.split(',')).map(normalizeHeader)
}

const HOUR_ALIASES = createAliases(
  'LIVE duration (h), LIVE duration (hours), duration (hours), live hours, hours, total hours',
  'durasi LIVE (jam), durasi LIVE (j), durasi (jam), jam live, jam, total jam',
)
const MINUTE_ALIASES = createAliases(
  'LIVE duration (min), LIVE duration (minutes), duration (minutes), live minutes, minutes',
  'durasi LIVE (menit), durasi (menit), menit live, menit',
)

/** Each field's headers. An earlier alias wins when a sheet has several. */
const ALIASES: Record<ReportField, string[]> = {
  handle: createAliases(
    "creator's username, creator username, nama pengguna kreator, creator handle, handle",
    'username, TikTok username, username TikTok, nama pengguna, akun, akun TikTok, creator, kreator',
  ),
  diamonds: createAliases('diamonds, diamond, berlian, total diamonds, total berlian'),
  duration: [
    ...createAliases('LIVE duration, durasi LIVE'),
    ...HOUR_ALIASES,
    ...MINUTE_ALIASES,
    ...createAliases('duration, durasi'),
  ],
  validDays: createAliases(
    'valid go LIVE days, valid days (d), valid days, hari valid, hari LIVE valid, days, hari',
  ),
  externalId: createAliases('creator ID, ID kreator'),
  displayName: createAliases(
    'creator nickname, nickname, display name, nama panggilan, name, nama',
  ),
  period: createAliases('data period, data month, periode data, bulan data'),
}

const ALL_ALIASES = new Set(Object.values(ALIASES).flat())
const ROLLING_PERIOD = /l30d|last30days|30hariterakhir/

export function countKnownHeaders(cells: Cell[]): number {
  return new Set(cells.map(normalizeHeader).filter((header) => ALL_ALIASES.has(header))).size
}

export function getHeaderSignature(cells: Cell[]): string {
  const text = Array.from(cells, normalizeHeader).join('\n').trimEnd()
  return createHash('sha256').update(text).digest('hex')
}

export function isHourHeader(header: Cell): boolean {
  return HOUR_ALIASES.includes(normalizeHeader(header))
}

/** Whether the diamonds are those of the last 30 days, as in Backstage's "Manage creators". */
export function hasRollingPeriod(cells: Cell[]): boolean {
  const headers = cells.map(normalizeHeader)
  return (
    headers.some((header) => ROLLING_PERIOD.test(header)) &&
    !headers.some((header) => ALIASES.diamonds.includes(header))
  )
}

/** Returns null when the header is absent or repeated, so that the owner chooses the column. */
function findColumn(headers: string[], aliases: string[]): number | null {
  const alias = aliases.find((candidate) => headers.includes(candidate))
  if (alias === undefined) return null
  const index = headers.indexOf(alias)
  return index === headers.lastIndexOf(alias) ? index : null
}

export function matchHeaders(cells: Cell[]): ColumnMapping {
  const headers = Array.from(cells, normalizeHeader)
  const columns = Object.fromEntries(
    REPORT_FIELDS.map((field) => [field, findColumn(headers, ALIASES[field])]),
  ) as ColumnMapping['columns']

  const durationHeader = headers[columns.duration ?? -1] ?? ''
  // Hours beside minutes are either one duration in two parts or the same one twice.
  if (HOUR_ALIASES.includes(durationHeader) && findColumn(headers, MINUTE_ALIASES) !== null) {
    columns.duration = null
  }
  return { columns, durationUnit: MINUTE_ALIASES.includes(durationHeader) ? 'minutes' : 'hours' }
}
