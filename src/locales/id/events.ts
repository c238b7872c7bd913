import type { eventsTexts as english } from '@/locales/en/events'

export const eventsTexts: typeof english = { errors: {} }
