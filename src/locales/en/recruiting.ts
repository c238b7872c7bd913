export const recruitingTexts = { errors: {} }
