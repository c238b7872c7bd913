export const withdrawalsTexts = { errors: {} }
