import type { withdrawalsTexts as english } from '@/locales/en/withdrawals'

export const withdrawalsTexts: typeof english = { errors: {} }
