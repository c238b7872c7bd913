import { z } from 'zod'
import {
  createDecimalOutput,
  createTextInput,
  idSchema,
  instantOutput,
  monthSchema,
} from '../../http/schemas.js'
import { PERCENT_DECIMALS } from '../../lib/money.js'
import { ACCOUNT_ROLES } from './tables.js'

const emailInput = createTextInput(254).toLowerCase()

export const accountInput = z.object({
  agencyId: idSchema,
  name: createTextInput(100),
  email: emailInput.pipe(z.email()),
  password: z.string().min(8).max(200),
  role: z.enum(ACCOUNT_ROLES),
})

export const loginInput = z.object({ email: emailInput, password: z.string().min(1).max(200) })

export const ownerOutput = z.object({
  id: idSchema,
  agencyId: idSchema,
  name: z.string(),
  email: z.string(),
  hasPin: z.boolean(),
  pinLockedUntil: instantOutput.nullable(),
  agency: z.object({
    name: z.string(),
    commissionPct: createDecimalOutput(PERCENT_DECIMALS),
    timeZone: z.string(),
    currentMonth: monthSchema,
  }),
})

export const loginOutput = z.object({
  role: z.enum(ACCOUNT_ROLES),
  token: z.string().optional().describe('Only for the role "owner".'),
  owner: ownerOutput.optional(),
})
