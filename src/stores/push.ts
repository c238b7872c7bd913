import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import type { PushPermission } from '@/services/push-service'
import { createPersistOptions } from './storage'

/** `permission` is null until the system has answered. */
export const usePushPermissionStore = create<{ permission: PushPermission | null }>(() => ({
  permission: null,
}))

type InvitationState = { isDismissed: boolean }

export const usePushInvitationStore = create<InvitationState>()(
  persist((): InvitationState => ({ isDismissed: false }), {
    ...createPersistOptions('push-invitation'),
    skipHydration: false,
  }),
)
