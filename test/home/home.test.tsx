import { fireEvent, screen } from '@testing-library/react-native'
import { createTestApi, pressButton, renderApp } from '../support/render-app'

const DECEMBER = {
  month: '2026-12',
  isProvisional: false,
  royaltyIdr: 7_500_000,
  commissionIdr: 1_500_000,
  diamonds: 100_000,
  liveMinutes: 6000,
}
const NOVEMBER = {
  ...DECEMBER,
  month: '2026-11',
  royaltyIdr: 6_000_000,
  commissionIdr: 1_200_000,
  diamonds: 80_000,
}

function createApi(months = [DECEMBER, NOVEMBER]) {
  return createTestApi().on('get', '/home', {
    balanceIdr: 5_000_000,
    month: '2026-12',
    months,
    creatorCount: 3,
    joinedCreatorCount: 0,
    hasBonusLevels: true,
    missingReportMonth: null,
  })
}

test.each([
  ['decrement', 'November 2026, Rp 6.000.000'],
  ['increment', 'December 2026, Rp 7.500.000'],
])("a screen reader's %s on the latest month selects %s", async (actionName, expectedText) => {
  await renderApp({ api: createApi() })
  const chart = await screen.findByRole('adjustable', { name: 'Royalty' })
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } })
  expect(chart).toHaveAccessibilityValue({ text: expectedText })
})

test('the chart tells screen readers its highest month', async () => {
  await renderApp({ api: createApi() })
  expect(await screen.findByHintText(/Rp 7.500.000, in December 2026/)).toBeOnTheScreen()
})

test("a tab changes the chart's metric", async () => {
  await renderApp({ api: createApi() })
  fireEvent.press(await screen.findByLabelText('Hours'))
  expect(screen.getByText('100,0')).toBeOnTheScreen()
})

test('privacy mode leaves no amount in any text or label', async () => {
  await renderApp({ api: createApi() })
  await pressButton('Hide amounts')
  const options = { includeHiddenElements: true }
  expect([
    ...screen.queryAllByText(/Rp \d/, options),
    ...screen.queryAllByLabelText(/Rp \d/, options),
    ...screen.queryAllByHintText(/Rp \d/, options),
    ...screen.queryAllByRole('adjustable', { value: { text: /Rp \d/ } }),
  ]).toEqual([])
})

test('a provisional month is labelled and not compared with the one before', async () => {
  await renderApp({ api: createApi([{ ...DECEMBER, isProvisional: true }, NOVEMBER]) })
  await screen.findAllByText('Provisional')
  expect(screen.queryByText(/vs Nov/)).toBeNull()
})
