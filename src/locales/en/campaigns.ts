export const campaignsTexts = { errors: {} }
