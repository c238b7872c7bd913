import { sql } from 'drizzle-orm'
import { parseCronItem } from 'graphile-worker'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { defineWebhook, enqueueWebhooks } from '../../src/integrations/webhooks.js'
import { deleteExpiredCredentialsJob } from '../../src/modules/auth/cleanup.js'
import { sessions } from '../../src/modules/auth/tables.js'
import { jobs } from '../../src/modules/index.js'
import { releaseAbandonedJobsJob } from '../../src/modules/operations/abandoned-jobs.js'
import { pinTokens } from '../../src/modules/pin/tables.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

test('metrics label a request by its route pattern', async () => {
  const agency = await createTestAgency(server)
  const { text } = await server.platform.get('/platform/metrics')
  expect(text).toContain('route="/platform/agencies/:id"')
  expect(text).not.toContain(agency.id)
})

test('an expired PIN token is removed while its session stays', async () => {
  const agency = await createTestAgency(server)
  await agency.authoriseRequest('put', '/bonus-levels')
  server.clock.advance(120_000)
  await deleteExpiredCredentialsJob.run(server.context)
  expect(await server.context.db.$count(pinTokens)).toBe(0)
  expect((await agency.get('/me')).status).toBe(200)
})

test('an expired session is removed', async () => {
  await createTestAgency(server)
  server.clock.advance(30 * 86_400_000)
  await deleteExpiredCredentialsJob.run(server.context)
  expect(await server.context.db.$count(sessions)).toBe(0)
})

test('a job that a crashed process left locked is released and runs', async () => {
  await enqueueWebhooks(
    server.context,
    defineWebhook({ type: 'test.sent', summary: '', data: z.object({}) }),
    [{}],
  )
  await server.context.db.execute(
    sql`update graphile_worker._private_jobs set locked_by = 'crashed', locked_at = now() - interval '4 minutes'`,
  )
  await releaseAbandonedJobsJob.run(server.context)
  await server.runJobs()
  expect(server.simulator.webhooks).toMatchObject([{ type: 'test.sent' }])
})

test.each(jobs.filter((job) => job.cron))(
  'the queue accepts the schedule of $name',
  ({ name, cron }) => {
    expect(() => parseCronItem({ task: name, match: cron })).not.toThrow()
  },
)
