import { sql } from 'drizzle-orm'
import { Gauge, Histogram, register } from 'prom-client'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'

export const requestDuration = new Histogram({
  name: 'http_request_duration_seconds',
  help: 'Duration of HTTP requests',
  labelNames: ['method', 'route', 'status'],
  buckets: [0.01, 0.05, 0.25, 1, 5, 15],
})

const poolConnections = new Gauge({
  name: 'database_pool_connections',
  help: 'Connections and waiting requests of this process',
  labelNames: ['state'],
})

const queuedJobs = new Gauge({
  name: 'queued_jobs',
  help: 'Jobs of all processes',
  labelNames: ['state'],
})

export async function renderMetrics({ db, pool }: Context): Promise<string> {
  const { rows } = await db.execute<Record<string, number>>(sql`
    select count(*) filter (where last_error is null)::int as waiting,
      count(*) filter (where last_error is not null and attempts < max_attempts)::int as retrying,
      count(*) filter (where last_error is not null and attempts >= max_attempts)::int as failed
    from graphile_worker.jobs`)
  for (const [state, count] of Object.entries(getFirstRow(rows))) queuedJobs.set({ state }, count)
  poolConnections.set({ state: 'open' }, pool.totalCount)
  poolConnections.set({ state: 'idle' }, pool.idleCount)
  poolConnections.set({ state: 'waiting' }, pool.waitingCount)
  return register.metrics()
}
