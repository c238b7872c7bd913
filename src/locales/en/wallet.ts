export const walletTexts = { errors: {} }
