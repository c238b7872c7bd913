import * as Clipboard from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { showToast } from '@/lib/toast'
import { useServices } from '@/services/services'

type DeviceActions = {
  openInOtherApp: (url: string) => void
  copyText: (text: string, successMessage: string) => void
  shareText: (text: string) => void
}

/** Each action shows a toast if the device rejects it. */
export function useDeviceActions(): DeviceActions {
  const { t } = useTranslation()
  const { share } = useServices()
  const reportFailure = (): void => showToast({ tone: 'error', message: t('errors.unexpected') })
  return {
    openInOtherApp: (url) => void Linking.openURL(url).catch(reportFailure),
    copyText(text, successMessage) {
      Clipboard.setStringAsync(text)
        .then(() => showToast({ tone: 'success', message: successMessage }))
        .catch(reportFailure)
    },
    shareText: (text) => void share.shareText(text).catch(reportFailure),
  }
}
