import { create } from 'zustand'

/** Offline means that the server is unreachable, whether or not the phone has a signal. */
export const useConnectivityStore = create(() => ({ isOffline: false }))

export const useIsOffline = (): boolean => useConnectivityStore((state) => state.isOffline)
