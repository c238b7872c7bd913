import type { exportsTexts as english } from '@/locales/en/exports'

export const exportsTexts: typeof english = { errors: {} }
