import type { walletTexts as english } from '@/locales/en/wallet'

export const walletTexts: typeof english = { errors: {} }
