import { useTranslation } from 'react-i18next'
import { showToast } from '@/lib/toast'
import type { BrowserService } from '@/services/browser-service'
import { useServices } from '@/services/services'

/** Returns the browser's functions, which show a toast instead of rejecting. */
export function useBrowser(): BrowserService {
  const { t } = useTranslation()
  const { browser } = useServices()
  const reportFailure = (): void => showToast({ tone: 'error', message: t('wallet.browserFailed') })
  return {
    openUrl: (url) => browser.openUrl(url).catch(reportFailure),
    openCheckout: (url) => browser.openCheckout(url).catch(reportFailure),
  }
}
