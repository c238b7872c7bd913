export const exportsTexts = { errors: {} }
