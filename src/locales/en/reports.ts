export const reportsTexts = { errors: {} }
