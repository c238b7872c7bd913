import type { violationsTexts as english } from '@/locales/en/violations'

export const violationsTexts: typeof english = { errors: {} }
