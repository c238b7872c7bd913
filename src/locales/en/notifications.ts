export const notificationsTexts = { errors: {} }
