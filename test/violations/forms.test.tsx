import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { invalidateQueries, queryClient } from '@/api/query-client'
import type { InMemoryApi } from '../../dev/in-memory-api'
import { DETAIL, PROFILE } from '../recaps/fixtures'
import { createTestApi, pressButton, renderApp } from '../support/render-app'
import { spyOnRenders } from '../support/render-spy'

const FORM_PATH = '/violations/new?creatorId=dinda'
const BONUS_PATH = '/recap/2026-12/creators/dinda'
const MONTH_VIOLATIONS = {
  violations: [],
  remainingBonusIdr: 200_000,
  overpaymentThresholdIdr: 150_000,
}

let api: InMemoryApi

beforeEach(() => {
  api = createTestApi()
    .on('get', '/creators/{id}', PROFILE)
    .on('get', '/creators/{id}/violations/{month}', MONTH_VIOLATIONS)
    .on('get', '/recaps/{month}/creators/{id}', { ...DETAIL, bonusIdr: 200_000 })
})

afterEach(() => jest.restoreAllMocks())

async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}

test.each([
  [FORM_PATH, 'What happened', 'Bonus cut (optional)'],
  [FORM_PATH, 'Bonus cut (optional)', 'Bonus cut (optional)'],
  [BONUS_PATH, 'Amount', 'Amount'],
  [BONUS_PATH, 'Reason', 'Amount'],
])('a keystroke at %s renders only the field %s', async (path, label, deductionLabel) => {
  const renders = spyOnRenders()
  await renderApp({ api, path })
  if (path === BONUS_PATH) await pressButton('Cut bonus')
  await screen.findByLabelText(deductionLabel)
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))

  await renders.changeText(label, '5')

  expect(renders.listRenderedLabels()).toEqual([label])
})

test('a cut above the overpayment threshold shows a warning', async () => {
  await renderApp({ api, path: FORM_PATH })
  await typeText('Bonus cut (optional)', '150000')
  expect(screen.queryByText(/^The creator has already been paid/)).toBeNull()
  await typeText('Bonus cut (optional)', '150001')
  expect(screen.getByText(/^The creator has already been paid/)).toBeOnTheScreen()
})

test('a violation is saved without the typed cut once no bonus remains', async () => {
  await renderApp({ api, path: FORM_PATH })
  await typeText('What happened', 'Missed two shows')
  await typeText('Bonus cut (optional)', '50000')
  api.on('get', '/creators/{id}/violations/{month}', { ...MONTH_VIOLATIONS, remainingBonusIdr: 0 })
  await act(invalidateQueries)
  await screen.findByText(/^This creator has no bonus left to cut/)

  await pressButton('Save violation')

  await waitFor(() =>
    expect(api.listRequests('post', '/violations')).toMatchObject([
      { body: { note: 'Missed two shows', deductionIdr: null } },
    ]),
  )
})
