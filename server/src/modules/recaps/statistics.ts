import { sql } from 'drizzle-orm'
import { defineJob } from '../../jobs/job.js'
import { creators } from '../creators/tables.js'
import { creatorMonths } from './tables.js'

/**
 * Until it has sampled a new month, PostgreSQL expects one row of it and plans its lists badly.
 * Autovacuum waits for a tenth of the table to change, which can take months.
 */
export const updateStatisticsJob = defineJob({
  name: 'update_recap_statistics',
  async run({ db }) {
    await db.execute(sql`analyze ${creatorMonths} (agency_id, month), ${creators}`)
    // Every search reads the index's list of newly added creators until that list is merged.
    await db.execute(sql`select gin_clean_pending_list('creators_search_index')`)
  },
})
