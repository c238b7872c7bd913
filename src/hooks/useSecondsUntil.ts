import { useCallback, useSyncExternalStore } from 'react'

/** Counts down the whole seconds until `time`, in milliseconds since the epoch, and stops at 0. */
export function useSecondsUntil(time: number): number {
  const subscribe = useCallback((notify: () => void) => {
    const interval = setInterval(notify, 250)
    return () => clearInterval(interval)
  }, [])
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((time - Date.now()) / 1000)))
}
