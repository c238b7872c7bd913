import type { promotionsTexts as english } from '@/locales/en/promotions'

export const promotionsTexts: typeof english = { errors: {} }
