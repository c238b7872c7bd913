import type { insightsTexts as english } from '@/locales/en/insights'

export const insightsTexts: typeof english = { errors: {} }
