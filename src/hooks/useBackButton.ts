import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** Replaces Android's back action with `onPress`. The component that mounted last has priority. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress)
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [])
}
