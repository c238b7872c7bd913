import type { homeTexts as english } from '@/locales/en/home'

export const homeTexts: typeof english = { errors: {} }
