import type { notificationsTexts as english } from '@/locales/en/notifications'

export const notificationsTexts: typeof english = { errors: {} }
