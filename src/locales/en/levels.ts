export const levelsTexts = { errors: {} }
