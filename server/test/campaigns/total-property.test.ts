import { randomUUID } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { runInTransaction, type Context } from '../../src/context.js'
import { ApiError } from '../../src/http/errors.js'
import { sumAmounts } from '../../src/lib/money.js'
import { closeCampaign, closeCampaignIfDue } from '../../src/modules/campaigns/closing.js'
import { approveSubmissions, rejectSubmissions } from '../../src/modules/campaigns/decisions.js'
import { publishDraft } from '../../src/modules/campaigns/drafts.js'
import { getCampaignView } from '../../src/modules/campaigns/queries.js'
import { receiveSubmission } from '../../src/modules/campaigns/submissions.js'
import { submissions } from '../../src/modules/campaigns/tables.js'
import { savePrices } from '../../src/modules/pricing/service.js'
import { transactions } from '../../src/modules/wallet/tables.js'
import { createTestAgency } from '../support/test-agency.js'
import { TEST_TIME, useTestServer } from '../support/test-server.js'
import { createDraft } from './support.js'

const server = useTestServer()

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['submit', 'submit', 'submit', 'approve', 'approve', 'reject', 'close', 'job'] as const),
  ),
  index: fc.nat(3),
})

const scenarioArbitrary = fc.record({
  rewardIdr: fc.integer({ min: 1, max: 1e9 }),
  quota: fc.integer({ min: 1, max: 4 }),
  campaignFeeBasisPoints: fc.nat(10_000),
  steps: fc.array(stepArbitrary, { minLength: 6, maxLength: 16 }),
})

/** Compares the campaign with the ledger and with the approved submissions. */
async function expectTotalToBalance(agencyId: string, id: string): Promise<void> {
  const { db } = server.context
  const campaign = await getCampaignView(server.context, agencyId, id)
  const approvedCount = await db.$count(
    submissions,
    and(eq(submissions.campaignId, id), eq(submissions.status, 'approved')),
  )
  const postings = await db.select().from(transactions).where(eq(transactions.refId, id))
  const rewardedIdr = campaign.rewardIdr * BigInt(approvedCount)
  expect(approvedCount).toBeLessThanOrEqual(campaign.quota)
  expect(rewardedIdr + campaign.feeIdr + campaign.refundIdr + campaign.heldIdr).toBe(
    campaign.totalIdr,
  )
  expect(sumAmounts(postings.map(({ amountIdr }) => amountIdr))).toBe(
    campaign.refundIdr - campaign.totalIdr,
  )
}

test("a campaign's total always equals rewards + fee + refund + what is still held", async () => {
  const agency = await createTestAgency(server, { balanceIdr: 1e14 })
  const creators = await Promise.all([0, 1, 2, 3].map(() => agency.createCreator()))

  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { steps, campaignFeeBasisPoints, ...budget } = scenario
    server.clock.set(TEST_TIME)
    await savePrices(server.context, { campaignFeeBasisPoints, promotionDayPriceIdr: 1n })
    const { id, totalIdr } = await createDraft(agency, budget)
    await runInTransaction(server.context, (context) =>
      publishDraft(context, agency.id, id, BigInt(totalIdr)),
    )
    const ids: string[] = []
    const operations = {
      async submit(context: Context, index: number) {
        const contentUrl = 'https://video.example/1'
        const fields = { campaignId: id, creatorId: creators[index].id, contentUrl }
        ids.unshift((await receiveSubmission(context, randomUUID(), fields)).id)
      },
      approve: (context: Context, index: number) =>
        approveSubmissions(context, agency.id, ids.slice(0, index + 1)),
      reject: (context: Context, index: number) =>
        rejectSubmissions(context, agency.id, ids.slice(index, index + 1), 'Off topic'),
      close: (context: Context) => closeCampaign(context, agency.id, id),
      job(context: Context, index: number) {
        server.clock.advance(index * 6 * 86_400_000)
        return closeCampaignIfDue(context, agency.id, id)
      },
    }
    for (const { kind, index } of steps) {
      await runInTransaction<unknown>(server.context, (context) =>
        operations[kind](context, index),
      ).catch((error) => expect(error).toBeInstanceOf(ApiError))
      await expectTotalToBalance(agency.id, id)
    }
  })
  await fc.assert(property, { numRuns: 40 })
})
