import type { assistantTexts as english } from '@/locales/en/assistant'

export const assistantTexts: typeof english = { errors: {} }
