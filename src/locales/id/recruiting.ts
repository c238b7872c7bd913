import type { recruitingTexts as english } from '@/locales/en/recruiting'

export const recruitingTexts: typeof english = { errors: {} }
