import type { Language } from '../http/language.js'
import type { Month } from './months.js'

// For text that the server writes. As in the app, numbers use Indonesian separators.

export function formatNumber(value: number): string {
  return value.toLocaleString('id-ID', { maximumFractionDigits: 4 })
}

/** Truncates to one decimal: 1199 minutes gives `19,9`. */
export function formatHours(minutes: number): string {
  return (Math.floor(minutes / 6) / 10).toLocaleString('id-ID', { minimumFractionDigits: 1 })
}

export function formatMonthName(month: Month, language: Language): string {
  const options = { month: 'long', year: 'numeric', timeZone: 'UTC' } as const
  return new Date(`${month}-01`).toLocaleDateString(language, options)
}
