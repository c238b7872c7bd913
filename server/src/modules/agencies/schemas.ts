import { z } from 'zod'
import { createDecimalInput, createTextInput } from '../../http/schemas.js'
import { PERCENT_DECIMALS } from '../../lib/money.js'

export const agencyInput = z.object({
  name: createTextInput(100),
  commissionPct: createDecimalInput(z.number().min(0).max(100), PERCENT_DECIMALS),
  timeZone: z
    .string()
    .refine(
      (name) => Intl.supportedValuesOf('timeZone').includes(name),
      'Expected an IANA time zone',
    )
    .optional(),
})
