export const creatorsTexts = { errors: {} }
