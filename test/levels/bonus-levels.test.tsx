import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { BonusLevel, Simulation, SimulationInput } from '@/api/bonus-levels'
import * as numberFieldModule from '@/components/primitives/NumberField'
import * as frameModule from '@/components/sections/ScreenFrame'
import { createTestApi, enterPin, pressButton, renderApp } from '../support/render-app'

const LEVELS: BonusLevel[] = [
  { level: 1, minDiamonds: 10_000, minHours: 20, minValidDays: 7, bonusIdr: 200_000 },
  { level: 2, minDiamonds: 40_000, minHours: 40, minValidDays: 12, bonusIdr: 600_000 },
]

/** One creator reaches each level. */
function calculateCost(levels: SimulationInput['levels']) {
  const costIdr = levels.reduce((total, { bonusIdr }) => total + bonusIdr, 0)
  const counts = levels.map(({ level }) => ({ level, creatorCount: 1 }))
  return { costIdr, bonusIdr: costIdr, deductionIdr: 0, levels: counts }
}

function simulateLevels({ levels }: SimulationInput): Simulation {
  const counts = { creatorCount: 2, gainingCreatorCount: 0, losingCreatorCount: 0 }
  const costs = { current: calculateCost(LEVELS), draft: calculateCost(levels) }
  return {
    months: ['2026-12'],
    comparison: { month: '2026-12', isProvisional: false, ...counts, ...costs },
  }
}

async function openLevels() {
  const api = createTestApi()
    .on('get', '/bonus-levels', { levels: LEVELS })
    .on('put', '/bonus-levels', { levels: LEVELS })
    .on('post', '/bonus-levels/simulation', ({ body }) => simulateLevels(body))
  await renderApp({ api, path: '/bonus-levels' })
  await screen.findByLabelText('Difference, Rp 0')
  return api
}

afterEach(() => jest.restoreAllMocks())

test('a keystroke renders only its field, also when the simulation follows', async () => {
  const renderField = jest.spyOn(numberFieldModule, 'NumberField')
  const renderFrame = jest.spyOn(frameModule, 'ScreenFrame')
  await openLevels()
  renderField.mockClear()
  renderFrame.mockClear()

  fireEvent.changeText(screen.getByLabelText('Bonus, level 2'), '650000')
  await screen.findByLabelText('Difference, +Rp 50.000')

  const labels = renderField.mock.calls.map(([props]) => props['aria-label'])
  expect([...new Set(labels)]).toEqual(['Bonus, level 2'])
  expect(renderFrame).not.toHaveBeenCalled()
})

test('removing a level renumbers those above it', async () => {
  const api = await openLevels()

  await pressButton('Remove level 1')
  await pressButton('Save levels')
  await enterPin()

  await waitFor(() => expect(api.listRequests('put', '/bonus-levels')).toHaveLength(1))
  expect(api.listRequests('put', '/bonus-levels')[0]?.body).toEqual({
    levels: [{ ...LEVELS[1], level: 1 }],
  })
})

test('an incomplete level is neither simulated nor saved', async () => {
  const api = await openLevels()

  await pressButton('Add a level')
  await screen.findByText('A field is empty or out of range.')
  await pressButton('Save levels')

  expect(await screen.findAllByText('Fill this in.')).toHaveLength(2)
  expect(api.listRequests('post', '/bonus-levels/simulation')).toHaveLength(1)
})
