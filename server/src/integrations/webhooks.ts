import { randomUUID } from 'node:crypto'
import { Webhook as WebhookSigner } from 'standardwebhooks'
import type { z } from 'zod'
import type { Context } from '../context.js'
import { defineJob, enqueueJobs } from '../jobs/job.js'

const DELIVERY_TIMEOUT_MS = 10_000

/** A message to the platform. `openapi.json` lists it under `webhooks`. */
export type Webhook<Data extends z.ZodType = z.ZodType> = {
  type: string
  summary: string
  data: Data
}

export function defineWebhook<Data extends z.ZodType>(webhook: Webhook<Data>): Webhook<Data> {
  return webhook
}

export const deliverWebhookJob = defineJob<{ id: string; body: string }>({
  name: 'deliver_webhook',
  isEnabled: (config) => config.PLATFORM_WEBHOOK_URL !== undefined,
  async run({ config }, { id, body }) {
    const { PLATFORM_WEBHOOK_URL: url, PLATFORM_WEBHOOK_SECRET: secret } = config
    if (!url || !secret) {
      throw new Error('PLATFORM_WEBHOOK_URL and PLATFORM_WEBHOOK_SECRET are required')
    }
    const sentAt = new Date()
    const response = await fetch(url, {
      method: 'POST',
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': new WebhookSigner(secret).sign(id, sentAt, body),
      },
    })
    await response.body?.cancel()
    if (!response.ok) {
      throw new Error(`The platform answered webhook ${id} with status ${response.status}`)
    }
  },
})

/** Queues one webhook per item, in the transaction of `context`. Retries keep the same id. */
export async function enqueueWebhooks<Data extends z.ZodType>(
  context: Context,
  webhook: Webhook<Data>,
  items: z.input<Data>[],
): Promise<void> {
  const timestamp = context.clock.now().toISOString()
  const payloads = items.map((item) => ({
    id: randomUUID(),
    body: JSON.stringify({ type: webhook.type, timestamp, data: webhook.data.parse(item) }),
  }))
  await enqueueJobs(context, deliverWebhookJob, payloads)
}
