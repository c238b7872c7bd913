import { beforeEach, expect, test } from 'vitest'
import { z } from 'zod'
import { runInTransaction } from '../../src/context.js'
import { defineWebhook, enqueueWebhooks } from '../../src/integrations/webhooks.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()
const webhook = defineWebhook({
  type: 'test.sent',
  summary: '',
  data: z.object({ value: z.int() }),
})

beforeEach(() => {
  server.simulator.webhooks.length = 0
})

test('a queued webhook reaches the platform with a valid signature', async () => {
  await enqueueWebhooks(server.context, webhook, [{ value: 1 }])
  await server.runJobs()
  expect(server.simulator.webhooks).toMatchObject([{ type: 'test.sent', data: { value: 1 } }])
})

test('a webhook queued in a transaction that rolls back is not sent', async () => {
  const transaction = runInTransaction(server.context, async (context) => {
    await enqueueWebhooks(context, webhook, [{ value: 1 }])
    throw new Error('Rollback')
  })
  await expect(transaction).rejects.toThrow('Rollback')
  await server.runJobs()
  expect(server.simulator.webhooks).toEqual([])
})
