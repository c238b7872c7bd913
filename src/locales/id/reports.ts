import type { reportsTexts as english } from '@/locales/en/reports'

export const reportsTexts: typeof english = { errors: {} }
