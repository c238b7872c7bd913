import { z } from 'zod'
import { definePlatformRoute } from '../../http/define-route.js'
import { emptySchema, monthParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { pricesInput, rateInput } from './schemas.js'
import { saveDiamondRate, savePrices } from './service.js'

const putDiamondRate = definePlatformRoute({
  method: 'put',
  path: '/platform/diamond-rates/{month}',
  summary: 'Set the rupiah per diamond from a month on',
  params: monthParams,
  body: z.object({ rateIdr: rateInput }),
  response: monthParams,
  async handle(context, { params, body }) {
    await saveDiamondRate(context, params.month, body.rateIdr)
    return params
  },
})

const putPrices = definePlatformRoute({
  method: 'put',
  path: '/platform/prices',
  summary: 'Set the campaign fee and the daily price of a promotion',
  body: pricesInput,
  response: emptySchema,
  async handle(context, { body }) {
    await savePrices(context, {
      campaignFeeBasisPoints: body.campaignFeePct,
      promotionDayPriceIdr: body.promotionDayPriceIdr,
    })
    return {}
  },
})

export const pricingModule: ServerModule = { name: 'pricing', routes: [putDiamondRate, putPrices] }
