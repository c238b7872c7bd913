import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { invalidateQueries } from '@/api/query-client'
import { createTestApi, goOffline, OWNER, renderApp, signIn } from '../support/render-app'

const PATH = '/settings/audit-log'
const ENTRY = {
  id: 1,
  action: 'pin_set',
  ownerName: 'Maya Santoso',
  subject: null,
  month: null,
  amountIdr: null,
  createdAt: '2027-01-10T05:00:00Z',
}

async function openAuditLog() {
  const api = createTestApi().on('get', '/audit-entries', { items: [ENTRY], nextCursor: null })
  await renderApp({ api, path: PATH })
  await screen.findByText('PIN set')
  return api
}

async function refetchWithFault(api, fault) {
  api.setFault(fault, '/audit-entries')
  await act(() => invalidateQueries('/audit-entries'))
  api.setFault(null)
}

async function unmountAfterCacheSave() {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`query-cache:${OWNER.id}`)).toContain('pin_set'),
  )
  screen.unmount()
}

test('a 401 hides the screen, and signing in returns to it', async () => {
  const api = await openAuditLog()
  await refetchWithFault(api, 401)
  expect(screen.queryByText('PIN set')).toBeNull()
  await signIn()
  expect(await screen.findByText('PIN set')).toBeOnTheScreen()
})

test('the route is restored after a restart between the 401 and the sign-in', async () => {
  const api = await openAuditLog()
  await refetchWithFault(api, 401)
  screen.unmount()
  await renderApp({ api, isSignedIn: false })
  await signIn()
  expect(await screen.findByRole('heading', { name: 'Audit log' })).toBeOnTheScreen()
})

test("another owner who signs in after a 401 gets none of the first one's data", async () => {
  const api = await openAuditLog()
  await refetchWithFault(api, 401)
  const owner = { ...OWNER, id: 'owner-2' }
  api.on('post', '/auth/login', { role: 'owner', token: 'other', owner }).on('get', '/me', owner)
  api.on('get', '/audit-entries', () => new Promise(() => {}))
  await signIn()
  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull())
  expect(screen.queryByText('PIN set', { includeHiddenElements: true })).toBeNull()
})

test('a screen seen before has its content in the first render after a restart', async () => {
  const api = await openAuditLog()
  await unmountAfterCacheSave()
  await renderApp({ api: api.on('get', '/audit-entries', () => new Promise(() => {})), path: PATH })
  expect(screen.getByText('PIN set')).toBeOnTheScreen()
})

test('offline, cached content stays under the offline bar', async () => {
  await goOffline(await openAuditLog())
  expect(screen.getByText(/^Offline, last updated \d\d:\d\d$/)).toBeOnTheScreen()
  expect(screen.getByText('PIN set')).toBeOnTheScreen()
})

test('the offline bar disappears when the server is reachable again', async () => {
  const api = await openAuditLog()
  await goOffline(api)
  api.setFault(null)
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull())
})

test('a failed refetch keeps the cached content', async () => {
  await refetchWithFault(await openAuditLog(), 500)
  await screen.findByText(/^Couldn't refresh/)
  expect(screen.getByText('PIN set')).toBeOnTheScreen()
})

test('a timeout shows a retry toast', async () => {
  await refetchWithFault(await openAuditLog(), 'delay')
  expect(await screen.findByText('The server is taking too long to answer.')).toBeOnTheScreen()
})

test('a layout event of a row that a refetch removed is ignored', async () => {
  const api = await openAuditLog()
  const [cell] = screen.root.findAll(({ type, props }) => type === 'View' && props.index === 0)
  const { onLayout } = cell.props
  api.on('get', '/audit-entries', { items: [], nextCursor: null })
  await act(() => invalidateQueries('/audit-entries'))
  await screen.findByText('Nothing recorded yet')
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 64 } } })).not.toThrow()
})

test('a screen that throws is replaced by the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  await renderApp({
    api: createTestApi().on('get', '/audit-entries', {
      items: [{ ...ENTRY, createdAt: 'invalid' }],
      nextCursor: null,
    }),
    path: PATH,
  })
  expect(await screen.findByRole('button', { name: 'Restart Sanggar' })).toBeOnTheScreen()
  consoleError.mockRestore()
})
