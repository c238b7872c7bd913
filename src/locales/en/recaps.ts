export const recapsTexts = { errors: {} }
