import { and, eq, lte, sql } from 'drizzle-orm'
import { defineJob } from '../../jobs/job.js'
import { promotions } from './tables.js'

/** Days count from the moment of going live, so a delayed job does not shorten a promotion. */
export const advancePromotionsJob = defineJob({
  name: 'advance_promotions',
  cron: '* * * * *',
  async run({ db, clock }) {
    const now = clock.now()
    await db
      .update(promotions)
      .set({
        status: 'live',
        startsAt: now,
        endsAt: sql`${now}::timestamptz + ${promotions.days} * interval '24 hours'`,
      })
      .where(and(eq(promotions.status, 'approved'), lte(promotions.startsAt, now)))
    await db
      .update(promotions)
      .set({ status: 'ended' })
      .where(and(eq(promotions.status, 'live'), lte(promotions.endsAt, now)))
  },
})
