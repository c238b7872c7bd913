import { expect, test } from 'vitest'
import { createRandom } from '../../dev/demo/random.js'
import { expectInvariantsToHold } from '../support/invariants.js'
import { createTestAgency, LEVEL_1 } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { MoneyModel } from './money-model.js'
import { OPERATIONS, type Scenario } from './money-operations.js'

type OperationName = keyof typeof OPERATIONS

const SEEDS = [1, 2, 3, 4, 5, 6]
const STEP_COUNT = 80
const OPENING_BALANCE_IDR = 1_000_000
const TIMEOUT_MS = 180_000

const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[]
const FREQUENT_NAMES: OperationName[] = [
  'requestWithdrawal',
  'approveWithdrawal',
  'payBonuses',
  'addViolation',
  'attachDeduction',
  'reportTransfer',
]
const WEIGHTED_NAMES = [...OPERATION_NAMES, ...FREQUENT_NAMES]

const server = useTestServer()

async function createScenario(seed: number): Promise<Scenario> {
  const agency = await createTestAgency(server, {
    balanceIdr: OPENING_BALANCE_IDR,
    levels: [LEVEL_1],
  })
  const creators = [await agency.createCreator(), await agency.createCreator()]
  return {
    server,
    agency,
    creators,
    model: new MoneyModel(OPENING_BALANCE_IDR),
    random: createRandom(seed),
  }
}

async function expectAgreement({ agency, creators, model }: Scenario, step: string): Promise<void> {
  const availableNets = creators.map((_, index) => model.getAvailableNet(index))
  expect((await agency.get('/wallet')).body, step).toEqual({
    balanceIdr: model.balanceIdr,
    owedIdr: availableNets.reduce((total, netIdr) => total + Math.max(0, netIdr), 0),
  })
  for (const [creatorIndex, creator] of creators.entries()) {
    const { body } = await agency.get(`/creators/${creator.id}/withdrawals?limit=200`)
    const items = [...model.withdrawals]
      .filter(([, withdrawal]) => withdrawal.creatorIndex === creatorIndex)
      .map(([id, { amountIdr, status }]) => ({ id, amountIdr, status }))
    expect(body, step).toMatchObject({
      availableNetIdr: availableNets[creatorIndex],
      items: items.toReversed(),
    })
  }
  await expectInvariantsToHold(server.context)
}

test.each(SEEDS)(
  'the random sequence of seed %i agrees with the model after every operation',
  async (seed) => {
    const scenario = await createScenario(seed)
    for (let index = 0; index < STEP_COUNT; index++) {
      const name = index < 4 ? 'importReport' : scenario.random.pickItem(WEIGHTED_NAMES)
      const step = `step ${index}: ${name}`
      server.clock.advance(1000)
      const outcome = await OPERATIONS[name](scenario)
      if (!outcome) continue
      expect(outcome.response.status, step).toBe(outcome.isAccepted ? 200 : 409)
      await expectAgreement(scenario, step)
    }
  },
  TIMEOUT_MS,
)
