import * as WebBrowser from 'expo-web-browser'

export type BrowserService = { openUrl: (url: string) => Promise<void> }

export const deviceBrowserService: BrowserService = {
  async openUrl(url) {
    await WebBrowser.openBrowserAsync(url)
  },
}
