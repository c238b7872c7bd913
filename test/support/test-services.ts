import type { Services } from '@/services/services'
import { previewTokenStore } from '../../dev/stand-ins/token-store'
import { createTestPushService, createTestSocketService } from './test-live-services'

export function createTestServices(): Services {
  return {
    apiUrl: 'https://sanggar.test',
    tokenStore: previewTokenStore,
    reportPicker: { pickReport: jest.fn() },
    share: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    browser: { openUrl: jest.fn(async () => {}), openCheckout: jest.fn(async () => {}) },
    images: { pickBanner: jest.fn(async () => null) },
    push: createTestPushService(),
    socket: createTestSocketService(),
    appSwitcher: { hideContent: jest.fn(async () => {}) },
    DateTimePicker: () => null,
  }
}
