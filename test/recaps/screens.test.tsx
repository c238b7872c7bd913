import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { Recap } from '@/api/recaps'
import { Refusal, type InMemoryApi } from '../../dev/in-memory-api'
import { createTestApi, goOffline, pressButton, renderApp } from '../support/render-app'
import { DETAIL, EMPTY_PAGE, LEVEL_1, PROFILE, RECAP } from './fixtures'

function createRecapApi(recap: Recap): InMemoryApi {
  return createTestApi()
    .on('get', '/recaps', { items: [recap], nextCursor: null, displayedMonth: recap.month })
    .on('get', '/recaps/{month}/creators', EMPTY_PAGE)
}

async function openBonusDetail(api: InMemoryApi): Promise<void> {
  await renderApp({ api, path: '/recap/2026-12/creators/dinda' })
  await screen.findByRole('heading', { name: 'Dinda Ayu' })
}

const getUgcSwitch = () => screen.getByRole('switch', { name: 'UGC campaigns' })

test('a link with a malformed month opens the displayed month', async () => {
  await renderApp({ api: createRecapApi(RECAP), path: '/recap/latest' })
  expect(await screen.findByText('Rp 180.000')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Pay bonuses' })).toBeOnTheScreen()
})

test('the month switcher reaches months without a report and stops at the current one', async () => {
  await renderApp({ api: createRecapApi(RECAP), path: '/recap' })
  await pressButton('Next month')
  expect(await screen.findByText('No report for January 2027')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled()
})

test('a provisional month is labelled and offers no bonus payout', async () => {
  const recap = { ...RECAP, isProvisional: true, isWithdrawable: false, coveredDayCount: 9 }
  await renderApp({ api: createRecapApi(recap), path: '/recap' })
  expect(await screen.findByText(/^Provisional, 9 days so far/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Pay bonuses' })).toBeNull()
})

test('one missing minute shows as 19,9 hours and 1 min short', async () => {
  await openBonusDetail(createTestApi().on('get', '/recaps/{month}/creators/{id}', DETAIL))
  expect(screen.getByText('19,9')).toBeOnTheScreen()
  expect(screen.getByLabelText('Hours, 1 min short')).toBeOnTheScreen()
  expect(screen.getByLabelText('Diamonds, Reached')).toBeOnTheScreen()
})

test('the UGC switch returns to its stored state when the write fails', async () => {
  const api = createTestApi()
    .on('get', '/recaps/{month}/creators/{id}', DETAIL)
    .on('patch', '/creators/{id}', () => {
      throw new Refusal(500, 'internal_error')
    })
  await openBonusDetail(api)
  fireEvent.press(getUgcSwitch())
  expect(await screen.findByText(/^The server ran into a problem/)).toBeOnTheScreen()
  expect(api.listRequests('patch', '/creators/dinda')).toMatchObject([
    { body: { ugcEnabled: false } },
  ])
  await waitFor(() => expect(getUgcSwitch()).toBeChecked())
})

test('the UGC switch is disabled offline', async () => {
  const api = createTestApi().on('get', '/recaps/{month}/creators/{id}', DETAIL)
  await openBonusDetail(api)
  await goOffline(api)
  expect(getUgcSwitch()).toBeDisabled()
})

test('the profile of an overpaid creator who has left states the amount and locks the status', async () => {
  const api = createTestApi()
    .on('get', '/creators/{id}/months', EMPTY_PAGE)
    .on('get', '/creators/{id}', {
      ...PROFILE,
      status: 'left',
      availableNetIdr: -240_000,
      overpaidIdr: 240_000,
    })
  await renderApp({ api, path: '/creators/dinda' })
  expect(await screen.findByText(/^Overpaid by Rp 240\.000/)).toBeOnTheScreen()
  expect(screen.getByText('Rp 0')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Mark / })).toBeNull()
})

test('a month without levels offers no recalculation offline', async () => {
  const api = createRecapApi({ ...RECAP, terms: { ...RECAP.terms, levels: [] } })
  await renderApp({ api: api.on('get', '/bonus-levels', { levels: [LEVEL_1] }), path: '/recap' })
  await screen.findByRole('button', { name: 'Apply yours' })
  await goOffline(api)
  expect(screen.queryByRole('button', { name: 'Apply yours' })).toBeNull()
})
