// Numbers use Indonesian separators in both languages. They are formatted without `Intl`, whose
// output differs between JavaScript engines.

export const MASKED_RUPIAH = 'Rp •••••'

/** A unit's `minimum` is the first value that the next smaller unit would round to `1.000`. */
const COMPACT_UNITS = [
  { size: 1e12, minimum: 999.95e9, suffix: 'T' },
  { size: 1e9, minimum: 999.95e6, suffix: 'M' },
  { size: 1e6, minimum: 1e6, suffix: 'jt' },
]

const getSign = (value: number): string => (value < 0 ? '−' : '')

/** `1250000` gives `1.250.000`. */
export function formatInteger(value: number): string {
  return getSign(value) + String(Math.trunc(Math.abs(value))).replace(/\B(?=(\d{3})+$)/g, '.')
}

/** For rates and percentages: `1075.25` gives `1.075,25`. */
export function formatDecimal(value: number): string {
  const [, fraction] = String(value).split('.')
  return fraction ? `${formatInteger(value)},${fraction}` : formatInteger(value)
}

export function formatRupiah(amountIdr: number): string {
  return `${getSign(amountIdr)}Rp ${formatInteger(Math.abs(amountIdr))}`
}

export function formatSignedRupiah(amountIdr: number): string {
  return `${amountIdr > 0 ? '+' : ''}${formatRupiah(amountIdr)}`
}

/** `126189000` gives `126,2 jt`. Values under a million are written in full. */
export function formatCompactInteger(value: number): string {
  const unit = COMPACT_UNITS.find(({ minimum }) => Math.abs(value) >= minimum)
  if (!unit) return formatInteger(value)
  return `${formatDecimal(Math.round((value / unit.size) * 10) / 10)} ${unit.suffix}`
}

/** For charts and tight tiles only, never for an amount that is paid or authorised. */
export function formatCompactRupiah(amountIdr: number): string {
  return `${getSign(amountIdr)}Rp ${formatCompactInteger(Math.abs(amountIdr))}`
}

/** Truncates to one decimal, so that 1199 minutes is `19,9` and never looks like 20 hours. */
export function formatHours(minutes: number): string {
  const tenths = Math.floor(minutes / 6)
  return `${formatInteger(Math.floor(tenths / 10))},${tenths % 10}`
}

/** `899` gives `14:59`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

export function getInitials(name: string): string {
  const words = name.split(/[\s._@-]+/).filter(Boolean)
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase()
}
