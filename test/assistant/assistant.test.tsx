import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import { Image } from 'react-native'
import type { Thread, ThreadMessage } from '@/api/assistant'
import { createTestApi, goOffline, pressButton, renderApp } from '../support/render-app'
import { spyOnRenders } from '../support/render-spy'
import { createTestSocketService } from '../support/test-live-services'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

const TIME = '2027-01-10T05:00:00Z'

const createReply = (text: string, status: ThreadMessage['status']): ThreadMessage => ({
  id: 'reply',
  role: 'assistant',
  recapMonth: '2026-12',
  at: TIME,
  text,
  status,
})

function createThread(reply: ThreadMessage): Thread {
  const question = { ...createReply('Hello', 'complete'), id: 'question', role: 'user' as const }
  return { id: 't1', title: 'Hello', updatedAt: TIME, summary: null, messages: [question, reply] }
}

const createAssistantApi = (reply: ThreadMessage) =>
  createTestApi()
    .on('get', '/ai/status', { isConfigured: true })
    .on('post', '/ai/chat', createThread(reply))
    .on('get', '/ai/threads/{id}', createThread(reply))

const THREAD_PATH = '/assistant?threadId=t1'

afterEach(() => jest.restoreAllMocks())

test('a reply grows with socket events, and a poll finishes it without them', async () => {
  const api = createAssistantApi(createReply('', 'generating'))
  const socket = createTestSocketService()
  await renderApp({ api, path: THREAD_PATH, services: { socket } })
  await screen.findByRole('button', { name: 'Stop' })

  const message = createReply('Call', 'generating')
  act(() => socket.emit('assistant:update', { threadId: 't1', message }))
  expect(screen.getByText('Call')).toBeOnTheScreen()
  api.on('get', '/ai/threads/{id}', createThread(createReply('Call Raka.', 'complete')))

  expect(await screen.findByText('Call Raka.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen()
})

test('a question that timed out is kept, and sent again under the same id', async () => {
  const api = createAssistantApi(createReply('Done.', 'complete'))
  await renderApp({ api, path: '/assistant' })
  fireEvent.changeText(await screen.findByLabelText('Ask about your agency'), 'Hello')
  api.setFault('delay', '/ai/chat')
  await pressButton('Send')
  await screen.findByText('The server is taking too long to answer.')

  api.setFault(null)
  await pressButton('Send')

  await screen.findByText('Done.')
  const [first, second] = api.listRequests('post', '/ai/chat')
  expect(second?.body).toEqual(first?.body)
  expect(screen.getByLabelText('Ask about your agency')).toHaveDisplayValue('')
})

test('a reply shows no images and links only to https', async () => {
  const markdown =
    '[Guide](https://example.com/guide) [Wallet](sanggar://wallet) ![Chart](https://example.com/a.png)'
  const api = createAssistantApi(createReply(markdown, 'complete'))
  const { browser } = await renderApp({ api, path: THREAD_PATH })

  const links = await screen.findAllByRole('link')
  links.forEach((link) => fireEvent.press(link))

  expect(jest.mocked(browser.openUrl).mock.calls).toEqual([['https://example.com/guide']])
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([])
})

test('a keystroke in the question renders neither the chips nor the screen', async () => {
  const spy = spyOnRenders()
  await renderApp({ api: createAssistantApi(createReply('Done.', 'complete')), path: THREAD_PATH })
  await screen.findByRole('button', { name: 'Summarise' })

  await spy.changeText('Ask about your agency', 'W')

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled()
  expect(spy.listRenderedLabels()).toEqual([])
})

test('an error is shown if the action points cannot be copied', async () => {
  const summary = { ...createReply('- Call **Raka**.', 'complete'), role: 'summary' as const }
  jest.mocked(Clipboard.setStringAsync).mockRejectedValueOnce(new Error('Clipboard unavailable'))
  await renderApp({ api: createAssistantApi(summary), path: THREAD_PATH })

  await pressButton('Copy')

  expect(await screen.findByText(/^Something went wrong on this phone/)).toBeOnTheScreen()
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('- Call Raka.')
})

test('a chat can be continued although the status request failed', async () => {
  const api = createAssistantApi(createReply('Done.', 'complete'))
  api.setFault(500, '/ai/status')
  await renderApp({ api, path: THREAD_PATH })
  await screen.findByText('Done.')

  expect(screen.getByLabelText('Ask about your agency')).toBeOnTheScreen()
})

test('offline, a chat stays readable and cannot be continued', async () => {
  const api = createAssistantApi(createReply('Call Raka.', 'complete'))
  await renderApp({ api, path: THREAD_PATH })
  await screen.findByText('Call Raka.')

  await goOffline(api)

  expect(screen.getByText('Call Raka.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Summarise' })).toBeDisabled()
})

test('without a model, the screen says so and leads to an insight and its message', async () => {
  const period = { month: '2027-01', isProvisional: true }
  const shortfall = { diamonds: 6000, liveMinutes: 61, validDays: 1 }
  const item = {
    ...period,
    creatorId: 'c1',
    handle: 'raka_p',
    displayName: 'Raka',
    status: 'active' as const,
    insight: { kind: 'near_level' as const, level: 4, bonusIdr: 2_500_000, shortfall },
  }
  const counts = [{ kind: 'near_level' as const, count: 1 }]
  const api = createTestApi()
    .on('get', '/ai/status', { isConfigured: false })
    .on('get', '/insights', { ...period, counts, topEarnerSharePct: null })
    .on('get', '/insights/creators', { items: [item], nextCursor: null })
  const { share } = await renderApp({ api, path: '/assistant' })
  await screen.findByText('The assistant is not set up')
  expect(screen.queryByLabelText('Ask about your agency')).toBeNull()

  await pressButton(/1 creator near a level/)
  await pressButton('Message Raka')

  await waitFor(() =>
    expect(share.shareText).toHaveBeenCalledWith(
      expect.stringContaining('6.000 diamonds, 1 hour 1 minute and 1 valid day'),
    ),
  )
})
