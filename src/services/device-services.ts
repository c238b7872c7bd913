import { deviceAppSwitcher } from './app-switcher'
import { deviceBrowserService } from './browser-service'
import { DeviceDateTimePicker } from './date-time-picker'
import { deviceImageService } from './image-service'
import { devicePushService } from './push-service'
import { deviceReportPicker } from './report-picker'
import type { Services } from './services'
import { deviceShareService } from './share-service'
import { deviceSocketService } from './socket-service'
import { deviceTokenStore } from './token-store'

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStore: deviceTokenStore,
    reportPicker: deviceReportPicker,
    share: deviceShareService,
    browser: deviceBrowserService,
    images: deviceImageService,
    push: devicePushService,
    socket: deviceSocketService,
    appSwitcher: deviceAppSwitcher,
    DateTimePicker: DeviceDateTimePicker,
  }
}
