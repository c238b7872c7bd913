import { z } from 'zod'
import { createDecimalInput, positiveAmountInput } from '../../http/schemas.js'
import { PERCENT_DECIMALS, RATE_DECIMALS } from '../../lib/money.js'

export const rateInput = createDecimalInput(z.number().positive().max(1_000_000), RATE_DECIMALS)

export const pricesInput = z.object({
  campaignFeePct: createDecimalInput(z.number().min(0).max(100), PERCENT_DECIMALS),
  promotionDayPriceIdr: positiveAmountInput,
})
