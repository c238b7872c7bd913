export const insightsTexts = { errors: {} }
