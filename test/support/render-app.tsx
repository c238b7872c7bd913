import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import type { StoreApi } from 'zustand'
import type { Owner } from '@/api/account'
import { http } from '@/api/http'
import { queryClient } from '@/api/query-client'
import { App } from '@/App'
import type { Services } from '@/services/services'
import { probeServer } from '@/session/connectivity'
import { useConnectivityStore } from '@/stores/connectivity'
import { usePendingWritesStore } from '@/stores/pending-writes'
import { usePinLockStore } from '@/stores/pin-lock'
import { usePinPromptStore } from '@/stores/pin-prompt'
import { usePreferencesStore } from '@/stores/preferences'
import { usePushInvitationStore, usePushPermissionStore } from '@/stores/push'
import { useSessionStore, useTokenStore } from '@/stores/session'
import { InMemoryApi } from '../../dev/in-memory-api'
import { createTestServices } from './test-services'

const STORES = [
  useConnectivityStore,
  usePendingWritesStore,
  usePinLockStore,
  usePinPromptStore,
  usePreferencesStore,
  usePushInvitationStore,
  usePushPermissionStore,
  useSessionStore,
  useTokenStore,
] as StoreApi<object>[]

export const OWNER: Owner = {
  id: 'owner-1',
  agencyId: 'agency-1',
  name: 'Maya Santoso',
  email: 'maya@example.com',
  hasPin: true,
  pinLockedUntil: null,
  agency: {
    name: 'Bintang Timur',
    commissionPct: 20,
    timeZone: 'Asia/Jakarta',
    currentMonth: '2027-01',
  },
}

/** An API that signs `OWNER` in and accepts any PIN. */
export function createTestApi(): InMemoryApi {
  return new InMemoryApi()
    .on('get', '/health', { status: 'ok' })
    .on('get', '/me', OWNER)
    .on('post', '/auth/login', { role: 'owner', token: 'new-token', owner: OWNER })
    .on('post', '/auth/logout', {})
    .on('post', '/pin/verify', { pinToken: 'pin-token' })
}

/** Returns the app's memory to its state at launch, and leaves its storage as it is. */
async function resetMemory(): Promise<void> {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  queryClient.clear()
  onlineManager.setOnline(true)
  for (const store of STORES) await store.setState(store.getInitialState())
  await AsyncStorage.clear()
  for (const [key, value] of storedEntries) await AsyncStorage.setItem(key, value ?? '')
}

type Options = {
  api: InMemoryApi
  path?: string
  services?: Partial<Services>
  isSignedIn?: boolean
}

/** Launches the whole app at the deep link `path`. Call it again after `screen.unmount()` to restart. */
export async function renderApp({
  api,
  path = '/',
  isSignedIn = true,
  ...options
}: Options): Promise<Services> {
  const services = { ...createTestServices(), ...options.services }
  await resetMemory()
  if (isSignedIn) {
    await services.tokenStore.setToken('token')
    await AsyncStorage.setItem('session', JSON.stringify({ version: 1, state: { owner: OWNER } }))
  }
  http.defaults.adapter = api.adapter
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`sanggar:/${path}`)
  render(<App services={services} />)
  await screen.findAllByRole('heading')
  return services
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }))
}

export async function signIn(): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Email'), OWNER.email)
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret')
  await pressButton('Sign in')
}

export async function enterPin(pin = '246810'): Promise<void> {
  for (const digit of pin) await pressButton(digit)
}

export async function goOffline(api: InMemoryApi): Promise<void> {
  api.setFault('unreachable')
  await act(probeServer)
}
