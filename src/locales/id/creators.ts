import type { creatorsTexts as english } from '@/locales/en/creators'

export const creatorsTexts: typeof english = { errors: {} }
