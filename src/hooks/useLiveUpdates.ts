import { useSocketConnection } from './useSocketConnection'

/** Connects the socket and push notifications for as long as an owner is signed in. */
export function useLiveUpdates(): void {
  useSocketConnection()
}
