import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { CreatorListItem } from '@/api/creators'
import { queryClient } from '@/api/query-client'
import * as fieldModule from '@/components/primitives/Field'
import * as textModule from '@/components/primitives/Text'
import * as frameModule from '@/components/sections/ScreenFrame'
import { navigateTo } from '@/navigation/navigate'
import { createTestApi, pressButton, renderApp } from '../support/render-app'

afterEach(() => jest.restoreAllMocks())

/** Launches the app at `path`, and waits until its first responses have rendered. */
async function openScreen(path: string, api = createTestApi()): Promise<void> {
  await renderApp({ api, path })
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
}

test.each([
  ['/campaign-form', 'Title'],
  ['/events/new', 'Name'],
  ['/promotions/new', 'Target link'],
  ['/wallet/top-up', 'Amount'],
])('a keystroke at %s renders the field %s, and no other or the screen', async (path, label) => {
  const renderField = jest.spyOn(fieldModule, 'Field')
  const renderFrame = jest.spyOn(frameModule, 'ScreenFrame')
  await openScreen(path)
  const input = await screen.findByLabelText(label)
  await act(async () => {})
  renderField.mockClear()
  renderFrame.mockClear()

  await act(async () => fireEvent.changeText(input, '5'))

  expect([...new Set(renderField.mock.calls.map(([props]) => props.label))]).toEqual([label])
  expect(renderFrame).not.toHaveBeenCalled()
})

test('a PIN key renders the cells, and neither the keypad nor the screen', async () => {
  const renderText = jest.spyOn(textModule, 'Text')
  await openScreen('/wallet/top-up?amountIdr=1000000')
  await pressButton(/^Continue/)
  const key = await screen.findByRole('button', { name: '7' })
  renderText.mockClear()

  await act(async () => fireEvent.press(key))

  expect(screen.getByLabelText(/^1 of 6/)).toBeOnTheScreen()
  expect(renderText.mock.calls.map(([props]) => props.children).filter(Boolean)).toEqual([])
})

async function openCreatorList(itemCount: number): Promise<void> {
  const items = Array.from({ length: itemCount }, (_, index): CreatorListItem => ({
    id: `creator-${index}`,
    handle: `creator_${index}`,
    displayName: `Creator ${index}`,
    status: 'active',
    ugcEnabled: true,
    diamonds: index,
    levelReached: null,
  }))
  await openScreen('/creators', createTestApi().on('get', '/creators', { items, nextCursor: null }))
  await screen.findByText('@creator_12')
}

async function countMountedRows(itemCount: number): Promise<number> {
  await openCreatorList(itemCount)
  const rowCount = screen.getAllByText(/^@creator_/).length
  screen.unmount()
  return rowCount
}

test('a list of 25,000 items mounts no more rows than one of 200', async () => {
  const baselineRowCount = await countMountedRows(200)
  expect(baselineRowCount).toBeLessThan(50)
  expect(await countMountedRows(25_000)).toBeLessThanOrEqual(baselineRowCount)
})

test('leaving a list renders none of its rows', async () => {
  const renderText = jest.spyOn(textModule, 'Text')
  await openCreatorList(20)
  await act(async () => {})
  renderText.mockClear()

  await act(async () => navigateTo('Settings'))

  expect(renderText.mock.calls.map(([props]) => props.children)).not.toContain('@creator_0')
})
