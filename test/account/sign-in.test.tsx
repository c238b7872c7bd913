import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'
import { Refusal } from '../../dev/in-memory-api'
import {
  createTestApi,
  enterPin,
  OWNER,
  pressButton,
  renderApp,
  signIn,
} from '../support/render-app'

function createNewOwnerApi() {
  const owner = { ...OWNER, hasPin: false }
  return createTestApi()
    .on('post', '/auth/login', { role: 'owner', token: 'token', owner })
    .on('get', '/me', owner)
    .on('post', '/pin', {})
}

test('signing in stores the token', async () => {
  const { tokenStore } = await renderApp({ api: createTestApi(), isSignedIn: false })
  await signIn()
  await screen.findByRole('heading', { name: 'Bintang Timur' })
  expect(await tokenStore.getToken()).toBe('new-token')
})

test('another role sees the owner-only message', async () => {
  await renderApp({
    api: createTestApi().on('post', '/auth/login', { role: 'creator' }),
    isSignedIn: false,
  })
  await signIn()
  expect(await screen.findByText('This app is for agency owners only.')).toBeOnTheScreen()
})

test('a wrong password keeps the email', async () => {
  const api = createTestApi().on('post', '/auth/login', () => {
    throw new Refusal(401, 'invalid_credentials')
  })
  await renderApp({ api, isSignedIn: false })
  await signIn()
  await screen.findByText('That email or password is wrong.')
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com')
})

test('two different PINs are not sent', async () => {
  const api = createNewOwnerApi()
  await renderApp({ api, isSignedIn: false })
  await signIn()
  await enterPin('246810')
  await enterPin('246811')
  await screen.findByText("The two PINs didn't match. Start again.")
  expect(api.listRequests('post', '/pin')).toEqual([])
})

test('signing out removes the token and the cache', async () => {
  const { tokenStore } = await renderApp({ api: createTestApi(), path: '/settings' })
  const cacheKey = `query-cache:${OWNER.id}`
  await waitFor(async () => expect(await AsyncStorage.getItem(cacheKey)).not.toBeNull())
  await pressButton('Sign out')
  await pressButton('Sign out of this phone')
  await waitFor(async () =>
    expect([await tokenStore.getToken(), await AsyncStorage.getItem(cacheKey)]).toEqual([
      null,
      null,
    ]),
  )
})
