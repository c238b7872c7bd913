import type { campaignsTexts as english } from '@/locales/en/campaigns'

export const campaignsTexts: typeof english = { errors: {} }
