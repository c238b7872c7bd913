import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { sendRequest } from '@/api/http'
import { notificationsApi } from '@/api/notifications'
import type { PushDevice, PushPermission, PushService } from '@/services/push-service'
import { useServices } from '@/services/services'
import { useIsOffline } from '@/stores/connectivity'
import { usePushPermissionStore } from '@/stores/push'
import { useSessionStore, useTokenStore } from '@/stores/session'

const REGISTRATION_RETRY_DELAY_MS = 60_000

async function refreshPermission(push: PushService): Promise<void> {
  usePushPermissionStore.setState({ permission: await push.getPermission() })
}

export type PushPermissionControl = {
  permission: PushPermission | null
  /** Shows the system's dialog while that is possible, and otherwise the system settings. */
  changePermission: () => Promise<void>
}

export function usePushPermission(): PushPermissionControl {
  const { push } = useServices()
  const permission = usePushPermissionStore((state) => state.permission)
  return {
    permission,
    async changePermission() {
      await (permission === 'requestable' ? push.requestPermission() : push.openSettings())
      await refreshPermission(push)
    },
  }
}

/** Sends the device token to the server, and again when it changes, until the result is called. */
function startRegistration(push: PushService, language: 'en' | 'id'): () => void {
  let isStopped = false
  let sentToken: string | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function saveDevice(device: PushDevice): Promise<void> {
    // `register` also triggers `onTokenChange`, with the same token.
    if (isStopped || device.token === sentToken) return
    sentToken = device.token
    await sendRequest(notificationsApi.savePushDevice({ ...device, language }))
  }

  function scheduleRetry(): void {
    sentToken = undefined
    clearTimeout(retryTimer)
    if (!isStopped) retryTimer = setTimeout(registerDevice, REGISTRATION_RETRY_DELAY_MS)
  }

  function registerDevice(): void {
    push.register().then(saveDevice).catch(scheduleRetry)
  }

  const unsubscribe = push.onTokenChange((device) => void saveDevice(device).catch(scheduleRetry))
  registerDevice()
  return () => {
    isStopped = true
    clearTimeout(retryTimer)
    unsubscribe()
  }
}

/** Keeps the session's device registered while push is permitted. It never asks for permission. */
export function usePushRegistration(): void {
  const { push } = useServices()
  const language = useTranslation().i18n.language === 'id' ? 'id' : 'en'
  const sessionToken = useTokenStore((state) => state.token)
  const isGranted = usePushPermissionStore((state) => state.permission === 'granted')
  const isOffline = useIsOffline()

  useEffect(() => {
    void refreshPermission(push)
    // The permission can change in the system settings, while the app is in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission(push)
    })
    return () => subscription.remove()
  }, [push])

  useEffect(() => {
    if (sessionToken && isGranted && !isOffline) return startRegistration(push, language)
  }, [push, language, sessionToken, isGranted, isOffline])

  // A sign-out may not reach the server, so the token is invalidated on the phone too.
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (previousState.owner && !state.owner) push.unregister().catch(() => {})
      }),
    [push],
  )
}
