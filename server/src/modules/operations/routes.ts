import { sql } from 'drizzle-orm'
import { register } from 'prom-client'
import { z } from 'zod'
import { definePlatformRoute, definePublicRoute } from '../../http/define-route.js'
import type { ServerModule } from '../module.js'
import { releaseAbandonedJobsJob } from './abandoned-jobs.js'
import { renderMetrics } from './metrics.js'

const getHealth = definePublicRoute({
  method: 'get',
  path: '/health',
  summary: 'Answer 200 when the server can reach its database',
  response: z.object({ status: z.literal('ok') }),
  async handle(context) {
    await context.db.execute(sql`select 1`)
    return { status: 'ok' as const }
  },
})

const getMetrics = definePlatformRoute({
  method: 'get',
  path: '/platform/metrics',
  summary: "Get this process's metrics in the Prometheus text format",
  response: 'text/plain',
  handle: async (context) => ({
    content: await renderMetrics(context),
    contentType: register.contentType,
  }),
})

export const operationsModule: ServerModule = {
  name: 'operations',
  routes: [getHealth, getMetrics],
  jobs: [releaseAbandonedJobsJob],
}
