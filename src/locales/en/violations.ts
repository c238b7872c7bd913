export const violationsTexts = { errors: {} }
