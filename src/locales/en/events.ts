export const eventsTexts = { errors: {} }
