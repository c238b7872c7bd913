import { useEffect } from 'react'
import { BackHandler } from 'react-native'

/** Replaces Android's back action with `onPress` while the component is mounted. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress()
      return true
    })
    return () => subscription.remove()
  }, [onPress])
}
