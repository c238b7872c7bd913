import * as Clipboard from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { showToast } from '@/lib/toast'
import { useServices } from '@/services/services'

type LinkActions = Record<
  'openInBrowser' | 'openInOtherApp' | 'copyLink' | 'shareText',
  (text: string) => void
>

/** The device's actions on a link. Each shows a toast if the device rejects it. */
export function useLinkActions(): LinkActions {
  const { t } = useTranslation()
  const { browser, share } = useServices()
  const reportFailure = (): void => showToast({ tone: 'error', message: t('errors.unexpected') })
  const confirmCopy = (): void =>
    showToast({ tone: 'success', message: t('recruiting.share.copied') })
  return {
    openInBrowser: (url) => void browser.openUrl(url).catch(reportFailure),
    openInOtherApp: (url) => void Linking.openURL(url).catch(reportFailure),
    copyLink: (url) => void Clipboard.setStringAsync(url).then(confirmCopy, reportFailure),
    shareText: (text) => void share.shareText(text).catch(reportFailure),
  }
}
