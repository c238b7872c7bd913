import { z } from 'zod'
import { definePlatformRoute } from '../../http/define-route.js'
import { createTextInput, idParams, idSchema, positiveAmountInput } from '../../http/schemas.js'
import { recordTransfer } from './transfers.js'

const transferInput = z.object({
  agencyId: idSchema,
  amountIdr: positiveAmountInput,
  label: createTextInput(100).optional(),
})

const putSettlement = definePlatformRoute({
  method: 'put',
  path: '/platform/settlements/{id}',
  summary: "Credit the agency's balance, once per id",
  params: idParams,
  body: transferInput,
  response: idParams,
  async handle(context, { params, body: { agencyId, amountIdr, label } }) {
    await recordTransfer(context, agencyId, {
      type: 'settlement',
      refId: params.id,
      amountIdr,
      label,
    })
    return params
  },
})

const putOwnerPayout = definePlatformRoute({
  method: 'put',
  path: '/platform/owner-payouts/{id}',
  summary: "Debit a payout to the owner from the agency's balance, once per id",
  params: idParams,
  body: transferInput,
  response: idParams,
  async handle(context, { params, body: { agencyId, amountIdr, label } }) {
    await recordTransfer(context, agencyId, {
      type: 'owner_payout',
      refId: params.id,
      amountIdr: -amountIdr,
      label,
    })
    return params
  },
})

export const platformRoutes = [putSettlement, putOwnerPayout]
