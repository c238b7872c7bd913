import { createContext, useContext, type ComponentType } from 'react'
import type { AppSwitcher } from './app-switcher'
import type { BrowserService } from './browser-service'
import type { DateTimePickerProps } from './date-time-picker'
import type { ImageService } from './image-service'
import type { PushService } from './push-service'
import type { ReportPicker } from './report-picker'
import type { ShareService } from './share-service'
import type { SocketService } from './socket-service'
import type { TokenStore } from './token-store'

/** What the app needs from outside. The entry point passes it in. */
export type Services = {
  apiUrl: string
  tokenStore: TokenStore
  reportPicker: ReportPicker
  share: ShareService
  browser: BrowserService
  images: ImageService
  push: PushService
  socket: SocketService
  appSwitcher: AppSwitcher
  DateTimePicker: ComponentType<DateTimePickerProps>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = useContext(ServicesContext)
  if (!services) throw new Error('useServices was called outside ServicesContext')
  return services
}
