import { create } from 'zustand'

/** When PIN entry unlocks, in milliseconds by this phone's clock. The server enforces the lock. */
export const usePinLockStore = create(() => ({ unlockTime: 0 }))
