import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { runInTransaction } from '../../src/context.js'
import { createTopup } from '../../src/modules/topups/store.js'
import { postTransactions, type Posting } from '../../src/modules/wallet/ledger.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { TEST_TIME, useTestServer } from '../support/test-server.js'

const server = useTestServer()

async function postTransactionAt(
  agency: TestAgency,
  instant: string,
  type: Posting['type'],
  amountIdr: bigint,
) {
  server.clock.set(instant)
  await runInTransaction(server.context, (context) =>
    postTransactions(context, agency.id, [{ type, amountIdr, refId: randomUUID() }]),
  )
  server.clock.set(TEST_TIME)
}

/** The instants lie on both sides of December's bounds in Jakarta. */
async function createAgencyWithHistory(): Promise<TestAgency> {
  const agency = await createTestAgency(server)
  await postTransactionAt(agency, '2026-11-30T16:59:59.999Z', 'settlement', 1000n)
  await postTransactionAt(agency, '2026-11-30T17:00:00Z', 'settlement', 500n)
  await postTransactionAt(agency, '2026-12-10T00:00:00Z', 'owner_payout', -200n)
  await postTransactionAt(agency, '2026-12-31T16:59:59.999Z', 'owner_payout', -30n)
  await postTransactionAt(agency, '2026-12-31T17:00:00Z', 'settlement', 7n)
  server.clock.set('2026-12-20T00:00:00Z')
  await createTopup(server.context, agency.id, 90_000n)
  server.clock.set(TEST_TIME)
  return agency
}

const getAmounts = (page: { items: { amountIdr: number }[] }) =>
  page.items.map((item) => item.amountIdr)

describe('the history', () => {
  it.each([
    ['', [7, -30, 90_000, -200, 500, 1000]],
    ['month=2026-12', [-30, 90_000, -200, 500]],
    ['status=pending', [90_000]],
    ['type=settlement&month=2026-12&status=success', [500]],
  ])('filters by "%s"', async (query, expectedAmounts) => {
    const agency = await createAgencyWithHistory()
    expect(getAmounts((await agency.get(`/transactions?${query}`)).body)).toEqual(expectedAmounts)
  })

  it('pages through transactions of the same instant without loss', async () => {
    const agency = await createTestAgency(server)
    for (const amountIdr of [1n, 2n, 3n]) {
      await postTransactionAt(agency, TEST_TIME, 'settlement', amountIdr)
    }
    const firstPage = (await agency.get('/transactions?limit=2')).body
    const secondPage = (await agency.get(`/transactions?limit=2&cursor=${firstPage.nextCursor}`))
      .body
    expect([getAmounts(firstPage), getAmounts(secondPage)]).toEqual([[3, 2], [1]])
  })

  it("hides another agency's transaction", async () => {
    const agency = await createTestAgency(server, { balanceIdr: 1000 })
    const { id } = (await agency.get('/transactions')).body.items[0]
    const otherAgency = await createTestAgency(server)
    expect((await agency.get(`/transactions/${id}`)).body).toMatchObject({
      amountIdr: 1000,
      topup: null,
    })
    await otherAgency.get(`/transactions/${id}`).expect(404)
    await otherAgency.get('/transactions').expect(200, { items: [], nextCursor: null })
  })
})

it("sums a month's successful transactions in the agency's time zone", async () => {
  const agency = await createAgencyWithHistory()
  await agency.get('/wallet/cash-flow/2026-12').expect(200, {
    month: '2026-12',
    openingBalanceIdr: 1000,
    inflowIdr: 500,
    outflowIdr: 230,
    closingBalanceIdr: 1270,
    lines: [
      { type: 'settlement', amountIdr: 500, count: 1 },
      { type: 'owner_payout', amountIdr: -230, count: 2 },
    ],
  })
})
