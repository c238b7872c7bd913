import { Linking } from 'react-native'

// The navigator is mounted once per sign-in. Its default link handling would miss a link that
// arrives while signed out, and would open the launch link again after every sign-in.

type LinkListener = (url: string) => void

let pendingUrl: Promise<string | null> | string | null = null
let listener: LinkListener | null = null

/** Keeps the latest link that no listener receives, until the returned function is called. */
export function watchLinks(): () => void {
  pendingUrl = Linking.getInitialURL().catch(() => null)
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (listener) listener(url)
    else pendingUrl = url
  })
  return () => subscription.remove()
}

/** Returns the pending link, and `null` from then on. */
export async function takePendingUrl(): Promise<string | null> {
  const url = pendingUrl
  pendingUrl = null
  return url
}

export function subscribeToLinks(newListener: LinkListener): () => void {
  listener = newListener
  return () => {
    if (listener === newListener) listener = null
  }
}
