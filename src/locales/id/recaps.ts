import type { recapsTexts as english } from '@/locales/en/recaps'

export const recapsTexts: typeof english = { errors: {} }
