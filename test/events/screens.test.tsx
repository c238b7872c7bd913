import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { TextInput } from 'react-native'
import type { EventDetail } from '@/api/events'
import { invalidateQueries } from '@/api/query-client'
import * as format from '@/lib/format'
import type { DateTimePickerProps } from '@/services/date-time-picker'
import type { InMemoryApi } from '../../dev/in-memory-api'
import { createTestApi, pressButton, renderApp } from '../support/render-app'
import { spyOnRenders } from '../support/render-spy'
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

function TextDateTimePicker({ label, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={label} onChangeText={(text) => onChange(new Date(text))} />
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

  it('shows an error if the share sheet does not open', async () => {
    const { share } = await openEvent()
    jest.mocked(share.shareText).mockRejectedValueOnce(new Error('No activity found'))
    await pressButton('Share')
    expect(await screen.findByText(/^Something went wrong on this phone/)).toBeOnTheScreen()
  })
})

describe('form', () => {
  it('renders only the rank field for a keystroke in it', async () => {
    const spy = spyOnRenders()
    await renderApp({ api, path: '/events/new' })
    await spy.changeText('Rank', '5')
    expect(spy.listRenderedLabels()).toEqual(['Rank'])
  })

  it('gives a new prize the lowest unused rank', async () => {
    await renderApp({ api, path: '/events/new' })
    fireEvent.changeText(screen.getByLabelText('Rank'), '2')
    await pressButton('Add a prize')
    await pressButton('Add a prize')
    const ranks = screen.getAllByLabelText('Rank').map((input) => input.props.value)
    expect(ranks).toEqual(['2', '1', '3'])
  })

  it("clears the end's error when the start is moved before it", async () => {
    await renderApp({ api, path: '/events/new', services: { DateTimePicker: TextDateTimePicker } })
    fireEvent.changeText(screen.getByLabelText('Ends'), '2090-05-02')
    fireEvent.changeText(screen.getByLabelText('Starts'), '2090-05-03')
    await pressButton('Create event')
    await screen.findByText('The end must be after the start.')
    fireEvent.changeText(screen.getByLabelText('Starts'), '2090-05-01')
    await waitFor(() => expect(screen.queryByText('The end must be after the start.')).toBeNull())
  })
})

test('cancelling an event returns to the upcoming events', async () => {
  api
    .on('get', '/events/{id}', { ...EVENT, status: 'scheduled' })
    .on('delete', '/events/{id}', {})
    .on('get', '/events', { items: [], nextCursor: null })
  await renderApp({ api, path: '/events/event-1' })
  await pressButton('Cancel event')
  await pressButton('Yes, cancel it')
  expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen()
})
