import { sql } from 'drizzle-orm'
import { defineJob } from '../../jobs/job.js'

/** The queue itself waits 4 hours before it retries a job whose process died. No job runs 3 minutes. */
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
