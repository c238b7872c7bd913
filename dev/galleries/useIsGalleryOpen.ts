import { useEffect, useState } from 'react'
import { DevSettings, Platform } from 'react-native'

/** The galleries open at /gallery in the preview, and from the developer menu on a phone. */
export function useIsGalleryOpen(): boolean {
  const [isOpen, setIsOpen] = useState(globalThis.location?.pathname === '/gallery')
  useEffect(() => {
    if (Platform.OS !== 'web') {
      DevSettings.addMenuItem('Toggle galleries', () => setIsOpen((wasOpen) => !wasOpen))
    }
  }, [])
  return isOpen
}
