export const homeTexts = { errors: {} }
