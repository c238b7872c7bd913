export const promotionsTexts = { errors: {} }
