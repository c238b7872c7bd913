import { act, screen, waitFor } from '@testing-library/react-native'
import type { InboxItem } from '@/api/notifications'
import { navigationRef } from '@/navigation/navigate'
import { endSession } from '@/session/session'
import type { InMemoryApi } from '../../dev/in-memory-api'
import { EVENT } from '../events/event-fixtures'
import { createTestApi, goOffline, pressButton, renderApp, signIn } from '../support/render-app'
import { createTestPushService, createTestSocketService } from '../support/test-live-services'

const NEWS: InboxItem = {
  id: 'news-1',
  kind: 'platform',
  title: 'Weekend payouts',
  body: 'They start next week.',
  targetRoute: '/notifications/news-1',
  read: false,
  createdAt: '2027-01-10T05:00:00Z',
}

let api: InMemoryApi
let socket: ReturnType<typeof createTestSocketService>

beforeEach(() => {
  socket = createTestSocketService()
  api = createTestApi()
    .on('get', '/events/{id}', EVENT)
    .on('get', '/notifications', { items: [], nextCursor: null })
    .on('get', '/notifications/{id}', NEWS)
    .on('post', '/notifications/{id}/read', {})
    .on('put', '/push-device', {})
})

async function openEvent(): ReturnType<typeof renderApp> {
  const services = await renderApp({ api, path: '/events/event-1', services: { socket } })
  await screen.findByLabelText('Rank 5, Nadia, 50')
  return services
}

describe('inbox', () => {
  it('opens the full text of a listed item while offline', async () => {
    api.on('get', '/notifications', { items: [NEWS], nextCursor: null })
    await renderApp({ api, path: '/notifications' })
    await screen.findByText(NEWS.title)
    await goOffline(api)
    await pressButton(/Weekend payouts/)
    expect(await screen.findByRole('heading', { name: NEWS.title })).toBeOnTheScreen()
  })
})

describe('socket connection', () => {
  it('refetches the inbox for a new notification', async () => {
    await renderApp({ api, path: '/notifications', services: { socket } })
    await screen.findByText('No notifications yet')
    api.on('get', '/notifications', { items: [NEWS], nextCursor: null })
    act(() => socket.emit('notification:new', NEWS))
    expect(await screen.findByText(NEWS.title)).toBeOnTheScreen()
  })

  it('refetches after a reconnection', async () => {
    await openEvent()
    api.on('get', '/events/{id}', { ...EVENT, status: 'finished' })
    act(() => socket.openConnections.forEach((connection) => connection.onConnect(false)))
    expect(await screen.findByText('Dinda won. These results are final.')).toBeOnTheScreen()
  })

  it('closes and leads to Sign in when the server refuses the session', async () => {
    await openEvent()
    act(() => socket.openConnections.forEach((connection) => connection.onUnauthenticated()))
    await screen.findByRole('button', { name: 'Sign in' })
    expect(socket.openConnections.size).toBe(0)
  })
})

describe('push', () => {
  it('opens and marks a push that launched the app', async () => {
    const push = createTestPushService('granted')
    push.tapMessage('/events/event-1', NEWS.id)
    await renderApp({ api, services: { push } })
    await screen.findByText(EVENT.name)
    await waitFor(() =>
      expect(api.listRequests('post', '/notifications/news-1/read')).toHaveLength(1),
    )
  })

  it('defers a tap until the owner has signed in again', async () => {
    const push = createTestPushService('granted')
    await renderApp({ api, path: '/notifications', services: { push, socket } })
    act(() => socket.openConnections.forEach((connection) => connection.onUnauthenticated()))
    act(() => push.tapMessage('/events/event-1', NEWS.id))
    await screen.findByLabelText('Password')
    expect(navigationRef.getCurrentRoute()?.name).toBe('Notifications')
    await signIn()
    expect(await screen.findByText(EVENT.name)).toBeOnTheScreen()
  })

  it('opens the full text for a route that is not allow-listed', async () => {
    const push = createTestPushService('granted')
    await renderApp({ api, path: '/notifications', services: { push } })
    act(() => push.tapMessage('/settings/pin', NEWS.id))
    expect(await screen.findByText(NEWS.body)).toBeOnTheScreen()
  })

  it('asks for permission only on request, and then registers the device', async () => {
    const { push } = await renderApp({ api, path: '/notifications' })
    await screen.findByText('Know when a creator is waiting')
    expect(push.requestPermission).not.toHaveBeenCalled()
    await pressButton('Turn on')
    const body = { token: 'device-token', platform: 'ios', language: 'en' }
    await waitFor(() => expect(api.listRequests('put', '/push-device')).toMatchObject([{ body }]))
  })

  it('offers the system settings when permission is blocked', async () => {
    const push = createTestPushService('blocked')
    await renderApp({ api, path: '/settings', services: { push } })
    await pressButton('Open phone settings')
    await waitFor(() => expect(push.openSettings).toHaveBeenCalled())
    expect(api.listRequests('put', '/push-device')).toEqual([])
  })

  it('invalidates the token and closes the socket at sign-out', async () => {
    const { push, tokenStore } = await openEvent()
    await act(() => endSession(tokenStore))
    expect(push.unregister).toHaveBeenCalledTimes(1)
    expect(socket.openConnections.size).toBe(0)
  })
})
