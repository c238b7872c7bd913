import { eq } from 'drizzle-orm'
import { describe, expect, it, onTestFinished } from 'vitest'
import type { Context } from '../../src/context.js'
import { notifications } from '../../src/modules/notifications/tables.js'
import { getPrices, savePrices } from '../../src/modules/pricing/service.js'
import { deleteUnusedImagesJob } from '../../src/modules/promotions/images.js'
import { advancePromotionsJob } from '../../src/modules/promotions/schedule.js'
import { lockWallet } from '../../src/modules/wallet/ledger.js'
import { runContended, runDuringTransaction } from '../support/lock-contention.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { createPromotionBody } from './support.js'

const server = useTestServer()
const APPROVAL = { status: 'approved' }
const REJECTION = { status: 'rejected', reason: 'The link does not open.' }
const DAY_MS = 86_400_000

const sendDecision = (id: string, decision: object) =>
  server.platform.put(`/platform/promotions/${id}/decision`, decision)
const readBalance = async (agency: TestAgency) => (await agency.get('/wallet')).body.balanceIdr
const readPromotion = async (agency: TestAgency, id: string) =>
  (await agency.get(`/promotions/${id}`)).body
const listLiveIds = async () =>
  (await server.anonymous.get('/live-banners')).body.items.map((item: { id: string }) => item.id)

async function submitPromotion(fields: object = {}, balanceIdr = 1_000_000) {
  const agency = await createTestAgency(server, { balanceIdr })
  const response = await agency.sendWithPin(
    'post',
    '/promotions',
    await createPromotionBody(agency, fields),
  )
  return { agency, id: response.body.id as string, response }
}

describe('submitting', () => {
  it('quotes the cost and the shortfall', async () => {
    const agency = await createTestAgency(server, { balanceIdr: 500_000 })
    await agency
      .get('/promotions/quote?days=7')
      .expect(200, { days: 7, dayPriceIdr: 100_000, costIdr: 700_000, shortfallIdr: 200_000 })
  })

  it('charges the cost and sends promotion.submitted', async () => {
    const { agency, id } = await submitPromotion()
    expect(await readBalance(agency)).toBe(300_000)
    await server.runJobs()
    expect(server.simulator.webhooks.find((webhook) => webhook.data.id === id)).toMatchObject({
      type: 'promotion.submitted',
      data: { agencyId: agency.id, costIdr: 700_000, aiGenerated: false },
    })
  })

  it.each([
    [{ costIdr: 600_000 }, 'promotion_price_changed'],
    [{ days: 11, costIdr: 1_100_000 }, 'insufficient_balance'],
    [{ days: 0 }, 'invalid_request'],
    [{ days: 31 }, 'invalid_request'],
    [{ targetUrl: 'http://example.com' }, 'invalid_request'],
  ])('refuses %o with %s', async (fields, code) => {
    const { agency, response } = await submitPromotion(fields)
    expect(response.body.code).toBe(code)
    expect((await agency.get('/promotions')).body.items).toEqual([])
    expect(await readBalance(agency)).toBe(1_000_000)
  })

  it('charges one of two concurrent promotions when the balance covers one', async () => {
    const agency = await createTestAgency(server, { balanceIdr: 1_000_000 })
    const body = await createPromotionBody(agency)
    const sendPromotion = () => agency.sendWithPin('post', '/promotions', body)
    const responses = await runContended(server, agency.id, [sendPromotion, sendPromotion])
    expect(responses.map(({ body }) => body.code)).toEqual([undefined, 'insufficient_balance'])
    expect((await agency.get('/promotions')).body.items).toHaveLength(1)
  })

  it('refuses a price that changed while it waited for the wallet lock', async () => {
    const agency = await createTestAgency(server, { balanceIdr: 1_000_000 })
    const body = await createPromotionBody(agency)
    const prices = await getPrices(server.context)
    onTestFinished(() => savePrices(server.context, prices))
    const raisePrice = async (context: Context): Promise<void> => {
      await lockWallet(context, agency.id)
      await savePrices(context, { ...prices, promotionDayPriceIdr: 110_000n })
    }
    const [response] = await runDuringTransaction(server, raisePrice, [
      () => agency.sendWithPin('post', '/promotions', body),
    ])
    expect(response.body).toMatchObject({ code: 'promotion_price_changed', costIdr: 770_000 })
  })

  it("treats another agency's promotion and image as missing", async () => {
    const { agency, id } = await submitPromotion()
    const body = await createPromotionBody(agency)
    const otherAgency = await createTestAgency(server, { balanceIdr: 1_000_000 })
    await otherAgency.get(`/promotions/${id}`).expect(404)
    await otherAgency.post(`/promotions/${id}/cancel`, {}).expect(404)
    await otherAgency.get(`/promotions/images/${body.imageId}`).expect(404)
    expect((await otherAgency.sendWithPin('post', '/promotions', body)).status).toBe(404)
  })
})

describe('the review', () => {
  it('refunds and notifies once for concurrent rejections', async () => {
    const { agency, id } = await submitPromotion()
    const sendRejection = () => sendDecision(id, REJECTION).expect(200)
    await runContended(server, agency.id, [sendRejection, sendRejection, sendRejection])
    expect(await readBalance(agency)).toBe(1_000_000)
    expect(await readPromotion(agency, id)).toMatchObject(REJECTION)
    expect(
      await server.context.db.$count(notifications, eq(notifications.agencyId, agency.id)),
    ).toBe(1)
  })

  it('never runs a promotion that a concurrent cancellation refunded', async () => {
    const { agency, id } = await submitPromotion()
    const responses = await runContended(server, agency.id, [
      () => agency.post(`/promotions/${id}/cancel`, {}),
      () => sendDecision(id, APPROVAL),
    ])
    expect(responses.map((response) => response.status)).toEqual([200, 409])
    expect((await readPromotion(agency, id)).status).toBe('cancelled')
    expect(await readBalance(agency)).toBe(1_000_000)
  })

  it('refunds a repeated cancellation once and sends one promotion.cancelled', async () => {
    const { agency, id } = await submitPromotion()
    await agency.post(`/promotions/${id}/cancel`, {}).expect(200)
    await agency.post(`/promotions/${id}/cancel`, {}).expect(200)
    await server.runJobs()
    expect(await readBalance(agency)).toBe(1_000_000)
    expect(
      server.simulator.webhooks.filter(
        ({ type, data }) => type === 'promotion.cancelled' && data.id === id,
      ),
    ).toHaveLength(1)
  })

  it.each(['0000-01-01T00:00:00+07:00', '9999-12-31T23:59:59-10:00'])(
    'refuses an approval that starts at %s',
    async (startsAt) => {
      const { id } = await submitPromotion()
      await sendDecision(id, { ...APPROVAL, startsAt }).expect(400)
    },
  )

  it('refuses a cancellation or rejection after approval', async () => {
    const { agency, id } = await submitPromotion()
    await sendDecision(id, APPROVAL).expect(200)
    await agency.post(`/promotions/${id}/cancel`, {}).expect(409)
    await sendDecision(id, REJECTION).expect(409)
    expect(await readBalance(agency)).toBe(300_000)
  })
})

describe('a live promotion', () => {
  it('runs for its days from going live, whatever approvals are repeated', async () => {
    const { agency, id } = await submitPromotion()
    await sendDecision(id, APPROVAL).expect(200)
    server.clock.advance(DAY_MS)
    await server.runJobs()
    expect(await readPromotion(agency, id)).toMatchObject({ status: 'live', remainingDays: 7 })

    server.clock.advance(7 * DAY_MS - 1)
    await sendDecision(id, APPROVAL).expect(200)
    await advancePromotionsJob.run(server.context)
    expect(await listLiveIds()).toContain(id)
    server.clock.advance(1)
    expect(await listLiveIds()).not.toContain(id)
    await advancePromotionsJob.run(server.context)
    expect((await readPromotion(agency, id)).status).toBe('ended')
  })

  it('waits for the start that the platform set', async () => {
    const { id } = await submitPromotion()
    await sendDecision(id, { ...APPROVAL, startsAt: '2027-01-12T00:00:00+07:00' }).expect(200)
    await server.runJobs()
    expect(await listLiveIds()).not.toContain(id)
  })

  it('shows markup in its title and address as text on the web page', async () => {
    const { id } = await submitPromotion({
      title: '<b>Big</b> & "live"',
      targetUrl: 'https://example.com/?a="><i>',
    })
    await sendDecision(id, APPROVAL).expect(200)
    await server.runJobs()
    const { text } = await server.anonymous.get('/banners').expect(200)
    expect(text).toContain('&lt;b&gt;Big&lt;/b&gt; &amp; &quot;live&quot;')
    expect(text).not.toMatch(/<b>|<i>/)
  })

  it('answers an invalid cursor of the web page with the 404 page', async () => {
    await server.anonymous.get('/banners?cursor=abc').expect(404, /This page does not exist/)
  })

  it('keeps its image, loadable cross-origin, when unused ones are deleted', async () => {
    const { agency, response } = await submitPromotion()
    const { imageId } = await createPromotionBody(agency)
    server.clock.advance(8 * DAY_MS)
    await deleteUnusedImagesJob.run(server.context)
    await server.anonymous.get(`/banner-images/${imageId}`).expect(404)
    await server.anonymous
      .get(new URL(response.body.imageUrl).pathname)
      .expect('Cross-Origin-Resource-Policy', 'cross-origin')
      .expect(200)
  })
})
