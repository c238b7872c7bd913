import { Platform } from 'react-native'
import { createDeviceServices } from '@/services/device-services'
import type { Services } from '@/services/services'
import { addresses } from './addresses'
import { previewBrowserService } from './stand-ins/browser-service'
import { PreviewDateTimePicker } from './stand-ins/date-time-picker'
import { previewImageService } from './stand-ins/image-service'
import { previewPushService } from './stand-ins/push-service'
import { previewReportPicker } from './stand-ins/report-picker'
import { previewShareService } from './stand-ins/share-service'
import { previewTokenStore } from './stand-ins/token-store'

const previewStandIns: Partial<Services> = {
  tokenStore: previewTokenStore,
  reportPicker: previewReportPicker,
  share: previewShareService,
  browser: previewBrowserService,
  images: previewImageService,
  appSwitcher: { hideContent: async () => {} },
  DateTimePicker: PreviewDateTimePicker,
}

/** A phone keeps its own services, apart from push, which needs the platform's credentials. */
export const devServices: Services = {
  ...createDeviceServices(addresses.apiUrl),
  ...(Platform.OS === 'web' && previewStandIns),
  push: previewPushService,
}
