import type { BrowserService } from '@/services/browser-service'

export function createTestBrowserService(): BrowserService {
  return { openUrl: jest.fn(async () => {}), openCheckout: jest.fn(async () => {}) }
}
