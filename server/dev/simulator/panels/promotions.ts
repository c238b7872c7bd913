import { desc, eq } from 'drizzle-orm'
import { promotions } from '../../../src/modules/promotions/tables.js'
import type { Panel, Simulator } from '../panel.js'

async function decideLatestPromotion(
  simulator: Simulator,
  decision: { status: string; reason?: string },
): Promise<string> {
  const [promotion] = await simulator.context.db
    .select()
    .from(promotions)
    .where(eq(promotions.status, 'pending_review'))
    .orderBy(desc(promotions.submittedAt))
    .limit(1)
  if (!promotion) throw new Error('No promotion is waiting for review.')
  await simulator.callPlatformApi('PUT', `/promotions/${promotion.id}/decision`, decision)
  return `"${promotion.title}" was ${decision.status}.`
}

export const promotionsPanel: Panel = {
  title: 'Promotions',
  actions: [
    {
      id: 'approve-promotion',
      label: 'Approve the latest promotion in review',
      run: (simulator) => decideLatestPromotion(simulator, { status: 'approved' }),
    },
    {
      id: 'reject-promotion',
      label: 'Reject the latest promotion in review',
      fields: [{ name: 'reason', label: 'Reason', defaultValue: 'The link does not open.' }],
      run: (simulator, { reason }) =>
        decideLatestPromotion(simulator, { status: 'rejected', reason }),
    },
  ],
}
