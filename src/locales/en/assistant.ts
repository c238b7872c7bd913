export const assistantTexts = { errors: {} }
