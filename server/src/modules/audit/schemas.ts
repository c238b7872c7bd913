import { z } from 'zod'
import { amountOutput, instantOutput, monthSchema } from '../../http/schemas.js'
import { AUDIT_ACTIONS } from './tables.js'

export const auditEntryOutput = z.object({
  id: z.int(),
  action: z.enum(AUDIT_ACTIONS),
  ownerName: z.string(),
  subject: z.string().nullable(),
  month: monthSchema.nullable(),
  amountIdr: amountOutput.nullable(),
  createdAt: instantOutput,
})
