import { sql } from 'drizzle-orm'
import { beforeAll, expect, test } from 'vitest'
import { DEMO_AGENCY_ID } from '../../dev/demo/agency.js'
import { seedDemoDataIfEmpty } from '../../dev/demo/seed.js'
import { routes } from '../../src/modules/index.js'
import { createTestAgency } from '../support/test-agency.js'
import { TEST_TIME, useTestServer } from '../support/test-server.js'

/** The table of the `{id}` that follows each path prefix. */
const TABLES = {
  '/creators/': 'creators',
  '/recaps/{month}/creators/': 'creators',
  '/reports/': 'report_imports',
  '/transactions/': 'transactions',
  '/withdrawals/': 'withdrawals',
  '/violations/': 'violations',
  '/campaigns/': 'campaigns',
  '/promotions/': 'promotions',
  '/promotions/images/': 'banner_images',
  '/applications/': 'applications',
  '/events/': 'events',
  '/notifications/': 'notifications',
  '/ai/threads/': 'ai_threads',
}

/** Prospects belong to the platform, and every agency may invite them. */
const SHARED_PREFIX = '/prospects/'

const FUTURE_TIME = '2027-02-01T00:00:00Z'

const server = useTestServer()
let otherAgency
let body

beforeAll(async () => {
  server.clock.set(TEST_TIME)
  await seedDemoDataIfEmpty(server.context)
  otherAgency = await createTestAgency(server, { balanceIdr: 1e9 })
  const creator = await otherAgency.createCreator()
  await otherAgency.seedRecap('2026-12', [{ creatorId: creator.id }])
  // One body that passes the validation of every route below.
  body = {
    ugcEnabled: false,
    creatorId: creator.id,
    month: '2026-12',
    reason: 'No',
    deductionIdr: 1,
    totalIdr: 1,
    type: 'story',
    title: 'Title',
    brief: 'Brief',
    rewardIdr: 50_000,
    quota: 1,
    deadline: FUTURE_TIME,
    name: 'Name',
    metric: 'hours',
    startAt: FUTURE_TIME,
    endAt: '2027-02-02T00:00:00Z',
    prizes: [{ rank: 1, prize: 'Prize' }],
  }
})

const routesWithId = routes.filter(
  ({ guard, path }) =>
    ['owner', 'pin'].includes(guard) && path.includes('{id}') && !path.startsWith(SHARED_PREFIX),
)

test.each(routesWithId)(
  "$method $path is 404 for another agency's record",
  async ({ method, path, guard }) => {
    const table = sql.identifier(TABLES[path.split('{id}')[0]])
    const { rows } = await server.context.db.execute(
      sql`select id from ${table} where agency_id = ${DEMO_AGENCY_ID} limit 1`,
    )
    const filledPath = path
      .replace('{id}', rows[0].id)
      .replace('{month}', '2026-12')
      .replace('{rowNumber}', '2')
    const headers =
      guard === 'pin' ? await otherAgency.authoriseRequest(method, filledPath, body) : {}
    const response = await otherAgency[method](filledPath, body).set(headers)
    expect(response.status).toBe(404)
  },
)
