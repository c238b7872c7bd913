import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

const isInForeground = (): boolean => !['inactive', 'background'].includes(AppState.currentState)

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isInForeground)
}
