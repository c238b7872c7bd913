import type { BrowserService } from '@/services/browser-service'

export const previewBrowserService: BrowserService = {
  async openUrl(url) {
    window.open(url)
  },
}
