import type { BrowserService } from '@/services/browser-service'

async function openTab(url: string): Promise<void> {
  window.open(url)
}

export const previewBrowserService: BrowserService = { openUrl: openTab, openCheckout: openTab }
