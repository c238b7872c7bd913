import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { notifications } from '../../src/modules/notifications/tables.js'
import { expireTopupsJob } from '../../src/modules/topups/results.js'
import { createTopup } from '../../src/modules/topups/store.js'
import { runContended } from '../support/lock-contention.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()
const BODY = { amountIdr: 250_000 }
const PAID = { status: 'success', ...BODY }
const UNDERPAID = { status: 'success', amountIdr: 25_000 }
const FAILED = { status: 'failed' }
const HOUR_MS = 3_600_000

const sendResult = (id: string, result: object) =>
  server.platform.put(`/platform/topups/${id}/result`, result)
const readBalance = async (agency: TestAgency) => (await agency.get('/wallet')).body.balanceIdr
const readTopup = async (agency: TestAgency, id: string) =>
  (await agency.get(`/transactions/${id}`)).body
const listTopups = async (agency: TestAgency) =>
  (await agency.get('/transactions?type=topup')).body.items

async function startTopup() {
  const agency = await createTestAgency(server)
  const { body } = await agency.sendWithPin('post', '/wallet/topup', BODY)
  return { agency, id: body.id as string, body }
}

function setCheckoutEndpoint(url: string | undefined) {
  const { config } = server.context
  const originalUrl = config.PLATFORM_CHECKOUT_URL
  config.PLATFORM_CHECKOUT_URL = url
  onTestFinished(() => void (config.PLATFORM_CHECKOUT_URL = originalUrl))
}

describe('starting a top-up', () => {
  it('returns a checkout and credits nothing until it is paid', async () => {
    const { agency, body } = await startTopup()
    expect(body.status).toBe('pending')
    await fetch(body.checkoutUrl)
    expect(await readBalance(agency)).toBe(0)

    const page = await fetch(body.checkoutUrl, {
      method: 'POST',
      body: new URLSearchParams({ outcome: 'paid' }),
    })
    expect(await page.text()).toContain(`sanggar://transactions/${body.id}`)
    expect(await readBalance(agency)).toBe(250_000)
  })

  it('creates one top-up for concurrent and later retries', async () => {
    const agency = await createTestAgency(server)
    const headers = await agency.authoriseRequest('post', '/wallet/topup', BODY)
    const sendRequest = () => agency.post('/wallet/topup', BODY).set(headers).expect(200)
    const responses = [
      ...(await Promise.all(Array.from({ length: 8 }, sendRequest))),
      await sendRequest(),
    ]
    expect(new Set(responses.map((response) => response.text)).size).toBe(1)
    expect(await listTopups(agency)).toHaveLength(1)
  })

  it('writes one audit entry with the amount', async () => {
    const { agency } = await startTopup()
    const { items } = (await agency.get('/audit-entries')).body
    expect(items.filter((entry) => entry.action === 'topup_started')).toMatchObject([BODY])
  })

  it('is committed before the checkout call', async () => {
    const agency = await createTestAgency(server)
    let visibleTopups: unknown
    const fetchSpy = vi.spyOn(globalThis, 'fetch').mockImplementationOnce(async () => {
      visibleTopups = await listTopups(agency)
      return Response.json({ checkoutUrl: `${server.simulator.url}/checkout` })
    })
    onTestFinished(() => fetchSpy.mockRestore())
    await agency.sendWithPin('post', '/wallet/topup', BODY)
    expect(visibleTopups).toMatchObject([{ status: 'pending' }])
  })

  it.each([9_999, 500_000_001, 10_000.5])('refuses Rp %d', async (amountIdr) => {
    const agency = await createTestAgency(server)
    expect((await agency.sendWithPin('post', '/wallet/topup', { amountIdr })).status).toBe(400)
  })

  it('is 503 and records nothing without a checkout endpoint', async () => {
    setCheckoutEndpoint(undefined)
    const { agency, body } = await startTopup()
    expect(body.code).toBe('checkout_not_configured')
    expect(await listTopups(agency)).toEqual([])
  })

  it('is reported as unavailable without a checkout endpoint', async () => {
    setCheckoutEndpoint(undefined)
    const agency = await createTestAgency(server)
    await agency.get('/wallet/topup-availability').expect(200, { isAvailable: false })
  })

  it('fails the top-up if the platform provides no checkout', async () => {
    setCheckoutEndpoint(`${server.simulator.url}/missing`)
    const { agency, id, body } = await startTopup()
    expect(body).toEqual({ id, status: 'failed', checkoutUrl: null })
    expect((await readTopup(agency, id)).topup.failureReason).toBe('checkout_unavailable')
  })
})

it('a top-up without a result expires at 60 minutes', async () => {
  const { agency, id } = await startTopup()
  server.clock.advance(HOUR_MS - 1)
  await expireTopupsJob.run(server.context)
  expect((await readTopup(agency, id)).status).toBe('pending')
  server.clock.advance(1)
  await expireTopupsJob.run(server.context)
  expect((await readTopup(agency, id)).topup.failureReason).toBe('expired')
})

describe('a top-up result', () => {
  it('credits and notifies once when it is sent 20 times concurrently', async () => {
    const { agency, id } = await startTopup()
    await Promise.all(Array.from({ length: 20 }, () => sendResult(id, PAID).expect(200)))
    expect(await readBalance(agency)).toBe(250_000)
    expect(
      await server.context.db.$count(notifications, eq(notifications.agencyId, agency.id)),
    ).toBe(1)
  })

  it('stays successful against a concurrent failure, wrong amount and expiry', async () => {
    const { agency, id } = await startTopup()
    server.clock.advance(HOUR_MS)
    await runContended<unknown>(server, agency.id, [
      () => sendResult(id, PAID),
      () => sendResult(id, FAILED),
      () => sendResult(id, UNDERPAID),
      () => expireTopupsJob.run(server.context),
    ])
    expect(await readTopup(agency, id)).toMatchObject({
      status: 'success',
      topup: { failureReason: null, paidAmountIdr: 250_000 },
    })
  })

  it("is refused without the platform's key", async () => {
    const { agency, id } = await startTopup()
    await server.anonymous.put(`/platform/topups/${id}/result`, PAID).expect(401)
    await agency.put(`/platform/topups/${id}/result`, PAID).expect(401)
    expect(await readBalance(agency)).toBe(0)
  })

  it('records a wrong amount as a mismatch, which a later failure does not hide', async () => {
    const { agency, id } = await startTopup()
    await sendResult(id, UNDERPAID).expect(200, { id, status: 'failed' })
    await sendResult(id, FAILED).expect(200)
    expect((await readTopup(agency, id)).topup).toMatchObject({
      failureReason: 'amount_mismatch',
      paidAmountIdr: 25_000,
    })
    expect(await readBalance(agency)).toBe(0)
  })

  it('is still credited after the top-up expired', async () => {
    const { agency, id } = await startTopup()
    server.clock.advance(HOUR_MS)
    await expireTopupsJob.run(server.context)
    await sendResult(id, PAID).expect(200, { id, status: 'success' })
    expect(await readBalance(agency)).toBe(250_000)
  })

  it('credits exactly when a sequence of results holds the expected amount', async () => {
    const agency = await createTestAgency(server)
    const sequences = fc.array(fc.constantFrom<object>(PAID, UNDERPAID, FAILED), { maxLength: 5 })
    const property = fc.asyncProperty(sequences, async (results) => {
      const balanceIdr = await readBalance(agency)
      const id = await createTopup(server.context, agency.id, 250_000n)
      for (const result of results) await sendResult(id, result)
      expect((await readBalance(agency)) - balanceIdr).toBe(results.includes(PAID) ? 250_000 : 0)
    })
    await fc.assert(property, { numRuns: 25 })
  })
})
