import { sql } from 'drizzle-orm'
import { defineJob } from '../../jobs/job.js'

/**
 * Graphile Worker keeps the jobs of a crashed process locked for 4 hours. This unlocks them after
 * 3 minutes, which is longer than any job runs.
 */
export const releaseAbandonedJobsJob = defineJob({
  name: 'release_abandoned_jobs',
  cron: '* * * * *',
  async run({ db }) {
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(
        array(select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '3 minutes')
      )`)
  },
})
