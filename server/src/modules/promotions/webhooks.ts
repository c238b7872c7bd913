import { z } from 'zod'
import { idSchema } from '../../http/schemas.js'
import { defineWebhook } from '../../integrations/webhooks.js'
import { promotionOutput } from './schemas.js'

export const promotionSubmittedWebhook = defineWebhook({
  type: 'promotion.submitted',
  summary: 'An owner paid for a promotion, which now needs a decision',
  data: promotionOutput
    .pick({
      id: true,
      title: true,
      targetUrl: true,
      imageUrl: true,
      aiGenerated: true,
      days: true,
      costIdr: true,
    })
    .extend({ agencyId: idSchema }),
})

export const promotionCancelledWebhook = defineWebhook({
  type: 'promotion.cancelled',
  summary: 'An owner cancelled a promotion before its review, and was refunded',
  data: z.object({ id: idSchema, agencyId: idSchema }),
})
