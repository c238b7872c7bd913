export const DEV_PLATFORM_API_KEY = 'dev-platform-key'
export const DEV_WEBHOOK_SECRET = `whsec_${Buffer.from('dev-webhook-secret').toString('base64')}`
export const DEV_PIN_PEPPER = 'dev-pin-pepper'
