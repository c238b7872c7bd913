import { sql } from 'drizzle-orm'
import type { Config } from '../config.js'
import type { Context } from '../context.js'

/** A background job. It can run more than once for the same payload, so `run` is idempotent. */
export type Job<Payload = never> = {
  name: string
  /** A five-field crontab expression in UTC, for a job that runs on a schedule. */
  cron?: string
  /** A disabled job stays in the queue until a server that enables it starts. */
  isEnabled?: (config: Config) => boolean
  run: (context: Context, payload: Payload) => Promise<void>
}

export function defineJob<Payload = void>(job: Job<Payload>): Job<Payload> {
  return job
}

type EnqueueOptions = {
  delayMs?: number
  maxAttempts?: number
  /** While a job with this key is waiting, enqueueing another replaces only its payload. */
  key?: string
  /** Jobs with the same queue name run one at a time, across all processes. */
  queueName?: string
}

/** Enqueues `job` once per payload, in the transaction of `context` if there is one. */
export async function enqueueJobs<Payload>(
  context: Context,
  job: Job<Payload>,
  payloads: Payload[],
  { delayMs = 0, maxAttempts = 25, key, queueName }: EnqueueOptions = {},
): Promise<void> {
  await context.db.execute(sql`
    select from graphile_worker.add_jobs(
      array(
        select row(
          ${job.name}::text, payload, ${queueName ?? null}::text,
          now() + ${delayMs} * interval '1 millisecond',
          ${maxAttempts}::int, ${key ?? null}::text, null, null
        )::graphile_worker.job_spec
        from json_array_elements(${JSON.stringify(payloads)}::json) as payload
      ),
      job_key_preserve_run_at => true
    )
  `)
}
