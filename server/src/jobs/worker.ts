import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker'
import type { Context } from '../context.js'
import type { Job } from './job.js'

/** Runs `job`. The queue logs and stores error messages, so it only gets one without values. */
async function runJob(context: Context, job: Job, payload: unknown): Promise<void> {
  try {
    await job.run(context, payload as never)
  } catch (error) {
    context.logger.error({ err: error, job: job.name }, 'Job failed')
    throw new Error(`Job ${job.name} failed; the server log has the cause`)
  }
}

export function createWorkerOptions(context: Context, jobs: Job[]): RunnerOptions {
  const enabledJobs = jobs.filter((job) => job.isEnabled?.(context.config) ?? true)
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger.debug({ queueLevel: level }, message),
    ),
    taskList: Object.fromEntries(
      enabledJobs.map((job) => [job.name, (payload) => runJob(context, job, payload)]),
    ),
  }
}

export function startWorker(context: Context, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron, options: { maxAttempts: 1 } }] : [],
  )
  return run({
    ...createWorkerOptions(context, jobs),
    concurrency: 4,
    parsedCronItems: parseCronItems(cronItems),
  })
}
