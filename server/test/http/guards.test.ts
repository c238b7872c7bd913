import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { routes } from '../../src/modules/index.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const PUBLIC_ROUTES = [
  'get /health',
  'post /auth/login',
  'get /live-banners',
  'get /banners',
  'get /banner-images/{id}',
  'get /assets/{name}',
  'get /a/{slug}',
  'post /a/{slug}',
  'get /r/{code}',
]

const PIN_ROUTES = [
  'put /bonus-levels',
  'put /recaps/{month}/paid-mark',
  'post /wallet/topup',
  'post /withdrawals/{id}/approve',
  'post /withdrawals/approve',
  'post /withdrawals/{id}/reject',
  'post /bonus-payouts/{month}',
  'post /violations',
  'post /violations/{id}/deduction',
  'post /violations/{id}/reverse',
  'post /campaigns/{id}/publish',
  'post /campaigns/{id}/close',
  'post /submissions/approve',
  'post /promotions',
]

/** `POST /violations` needs the PIN only with a deduction. Other routes refuse before reading it. */
const DEDUCTION = {
  creatorId: randomUUID(),
  month: '2026-12',
  category: 'other',
  note: 'Late',
  deductionIdr: 1,
}

const server = useTestServer()

const routeNames = routes.map(({ method, path }) => `${method} ${path}`)
const guardedRoutes = routeNames.filter((name) => !PUBLIC_ROUTES.includes(name))
const isPlatformRoute = (name) => name.includes(' /platform/')

function sendRequest(client, routeName, body) {
  const [method, path] = routeName.split(' ')
  return client[method](path.replace(/{\w+}/g, randomUUID()), body)
}

async function listRoutesThatAuthenticate(client, names) {
  const responses = await Promise.all(names.map((name) => sendRequest(client, name)))
  return names.filter((_, index) => responses[index].status !== 401)
}

test('every route that is not listed as public refuses an anonymous request', async () => {
  expect(await listRoutesThatAuthenticate(server.anonymous, guardedRoutes)).toEqual([])
})

test("every platform route refuses an owner's token", async () => {
  expect(
    await listRoutesThatAuthenticate(
      await createTestAgency(server),
      guardedRoutes.filter(isPlatformRoute),
    ),
  ).toEqual([])
})

test('every owner route refuses the platform key', async () => {
  expect(
    await listRoutesThatAuthenticate(
      server.platform,
      guardedRoutes.filter((name) => !isPlatformRoute(name)),
    ),
  ).toEqual([])
})

describe('PIN actions', () => {
  test('are exactly the listed routes', () => {
    expect(routeNames.filter((_, index) => routes[index].guard === 'pin').sort()).toEqual(
      [...PIN_ROUTES].sort(),
    )
  })

  test.each(PIN_ROUTES)('%s refuses a request without a PIN token', async (name) => {
    const response = await sendRequest(await createTestAgency(server), name, DEDUCTION).set(
      'Idempotency-Key',
      randomUUID(),
    )
    expect(response.body.code).toBe('pin_required')
  })
})
