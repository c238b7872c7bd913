import { z } from 'zod'
import { amountOutput, idSchema } from '../../http/schemas.js'
import { defineWebhook } from '../../integrations/webhooks.js'
import { defineSocketEvent } from '../../realtime/event.js'
import { withdrawalOutput } from './schemas.js'

export const newWithdrawalEvent = defineSocketEvent({
  name: 'withdrawal:new',
  summary: 'A creator requested a withdrawal',
  payload: z.object({ id: idSchema, creatorId: idSchema, amountIdr: amountOutput }),
})

export const withdrawalApprovedWebhook = defineWebhook({
  type: 'withdrawal.approved',
  summary:
    'A withdrawal or bonus payout was debited. Transfer it once per id and report the result',
  data: withdrawalOutput
    .pick({ id: true, creatorId: true, amountIdr: true, bankLabel: true, bonusMonth: true })
    .extend({ agencyId: idSchema }),
})
