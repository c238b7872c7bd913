import { act, screen, waitFor } from '@testing-library/react-native'
import type { EventDetail } from '@/api/events'
import { invalidateQueries } from '@/api/query-client'
import * as format from '@/lib/format'
import type { InMemoryApi } from '../../dev/in-memory-api'
import { createTestApi, pressButton, renderApp } from '../support/render-app'
import { createTestSocketService, type TestSocketService } from '../support/test-live-services'
import { createEntries, EVENT } from './event-fixtures'

const UPDATE = {
  eventId: EVENT.id,
  serverTime: EVENT.serverTime,
  sequence: 6,
  entries: createEntries([90, 80, 70, 60, 65, 40]),
}

let api: InMemoryApi
let socket: TestSocketService

beforeEach(() => {
  socket = createTestSocketService()
  api = createTestApi().on('get', '/events/{id}', EVENT)
})

afterEach(() => jest.restoreAllMocks())

async function openEvent(): ReturnType<typeof renderApp> {
  const services = await renderApp({ api, path: '/events/event-1', services: { socket } })
  await screen.findByLabelText('Rank 5, Nadia, 50')
  return services
}

describe('leaderboard', () => {
  it("counts down by the server's clock", async () => {
    await openEvent()
    expect(screen.getByText(/Ends in 4d 06h/)).toBeOnTheScreen()
  })

  it('renders only the rows that an update changed, without a request', async () => {
    await openEvent()
    const getInitials = jest.spyOn(format, 'getInitials')
    act(() => socket.emit('leaderboard:update', UPDATE))
    await screen.findByLabelText('Rank 4, Nadia, 65, up 1')
    expect(getInitials.mock.calls.flat()).toEqual(['Nadia', 'Gilang'])
    expect(api.listRequests('get', '/events/event-1')).toHaveLength(1)
  })

  it('ignores an update that arrives after a newer one', async () => {
    await openEvent()
    act(() => {
      socket.emit('leaderboard:update', { ...UPDATE, sequence: 7 })
      socket.emit('leaderboard:update', { ...UPDATE, entries: EVENT.entries })
    })
    expect(await screen.findByLabelText(/Rank 4, Nadia, 65/)).toBeOnTheScreen()
  })

  it('keeps an update when an older response arrives after it', async () => {
    await openEvent()
    let sendResponse = (_event: EventDetail): void => {}
    api.on('get', '/events/{id}', () => new Promise((resolve) => (sendResponse = resolve)))
    act(() => void invalidateQueries('/events'))
    await waitFor(() => expect(api.listRequests('get', '/events/event-1')).toHaveLength(2))
    act(() => socket.emit('leaderboard:update', UPDATE))
    sendResponse({ ...EVENT, name: 'Refetched' })
    await screen.findByText('Refetched')
    expect(await screen.findByLabelText(/Rank 4, Nadia, 65/)).toBeOnTheScreen()
  })

  it('shares the standings as text', async () => {
    const { share } = await openEvent()
    await pressButton('Share')
    const expected = expect.stringContaining(
      'Standings so far\n1. Dinda (@Dinda) · 90 · Ring light',
    )
    expect(share.shareText).toHaveBeenCalledWith(expected)
  })
})
