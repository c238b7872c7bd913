import * as WebBrowser from 'expo-web-browser'

/** The start of the `returnUrl` that the server gives the platform's checkout. */
const CHECKOUT_RETURN_PREFIX = 'sanggar://transactions/'

export type BrowserService = {
  openUrl: (url: string) => Promise<void>
  /** Resolves when the checkout returns to the app or the owner closes it, paid or not. */
  openCheckout: (url: string) => Promise<void>
}

export const deviceBrowserService: BrowserService = {
  async openUrl(url) {
    await WebBrowser.openBrowserAsync(url)
  },
  async openCheckout(url) {
    // An auth session closes itself on the return link. An ephemeral one skips iOS's sign-in prompt.
    await WebBrowser.openAuthSessionAsync(url, CHECKOUT_RETURN_PREFIX, {
      preferEphemeralSession: true,
    })
  },
}
