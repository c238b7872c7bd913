import { z } from 'zod'
import { defineOwnerRoute, definePinRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { amountInput, monthParams } from '../../http/schemas.js'
import { listCreatorBonuses, payBonuses, previewBonusPayouts } from './bonus-payouts.js'
import { bonusPayoutOutput, bonusPreviewOutput, creatorBonusOutput } from './schemas.js'

const getPreview = defineOwnerRoute({
  method: 'get',
  path: '/bonus-payouts/{month}',
  summary: "Preview the payment of a month's remaining bonuses",
  params: monthParams,
  response: bonusPreviewOutput,
  handle: (context, { session, params }) =>
    previewBonusPayouts(context, session.agencyId, params.month),
})

const getCreatorBonuses = defineOwnerRoute({
  method: 'get',
  path: '/bonus-payouts/{month}/creators',
  summary: 'List what each creator with a bonus would be paid, highest net first',
  params: monthParams,
  query: pageQuery,
  response: createPageSchema(creatorBonusOutput),
  handle: (context, { session, params, query }) =>
    listCreatorBonuses(context, session.agencyId, params.month, query),
})

const postPayouts = definePinRoute({
  method: 'post',
  path: '/bonus-payouts/{month}',
  summary: "Pay a month's remaining bonuses, if they still add up to the previewed total",
  params: monthParams,
  body: z.object({ totalIdr: amountInput }),
  response: bonusPayoutOutput,
  handle: (context, { session, params, body }) =>
    payBonuses(context, session.agencyId, params.month, body.totalIdr),
  describeAudit: ({ totalIdr }, { params }) => ({
    action: 'bonuses_paid',
    month: params.month,
    amountIdr: totalIdr,
  }),
})

export const bonusRoutes = [getPreview, getCreatorBonuses, postPayouts]
