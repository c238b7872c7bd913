import { amountOutput } from '../../http/schemas.js'
import { defineWebhook } from '../../integrations/webhooks.js'
import { campaignTermsOutput, submissionOutput } from './schemas.js'

export const campaignPublishedWebhook = defineWebhook({
  type: 'campaign.published',
  summary: "A campaign is open to the agency's creators",
  data: campaignTermsOutput.extend({ feeIdr: amountOutput }),
})

export const campaignClosedWebhook = defineWebhook({
  type: 'campaign.closed',
  summary: 'A campaign closed and its unused rewards were refunded',
  data: campaignTermsOutput.extend({ refundIdr: amountOutput }),
})

export const submissionDecidedWebhook = defineWebhook({
  type: 'submission.decided',
  summary: 'A submission was decided. The platform pays rewardIdr, which is 0 for a rejection',
  data: submissionOutput.extend({ rewardIdr: amountOutput }),
})
