import type { levelsTexts as english } from '@/locales/en/levels'

export const levelsTexts: typeof english = { errors: {} }
