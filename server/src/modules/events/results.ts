import { and, lte, not } from 'drizzle-orm'
import { runInTransaction } from '../../context.js'
import { defineJob } from '../../jobs/job.js'
import { createNotification } from '../notifications/create.js'
import type { NotificationTexts } from '../notifications/tables.js'
import { listEntries } from './leaderboard.js'
import { events } from './tables.js'

function describeResult(eventName: string, winnerName: string | undefined): NotificationTexts {
  return {
    en: {
      title: `${eventName} has finished`,
      body: winnerName ? `${winnerName} won. See who gets a prize.` : 'No creator took part.',
    },
    id: {
      title: `${eventName} telah selesai`,
      body: winnerName
        ? `${winnerName} menang. Lihat siapa yang mendapat hadiah.`
        : 'Tidak ada kreator yang ikut.',
    },
  }
}

export const announceEventResultsJob = defineJob({
  name: 'announce_event_results',
  cron: '* * * * *',
  run: (context) =>
    runInTransaction(context, async (context) => {
      const finishedEvents = await context.db
        .update(events)
        .set({ isResultAnnounced: true })
        .where(and(not(events.isResultAnnounced), lte(events.endAt, context.clock.now())))
        .returning()
      for (const event of finishedEvents) {
        const [winner] = await listEntries(context, event, 1)
        await createNotification(context, {
          agencyId: event.agencyId,
          kind: 'platform',
          texts: describeResult(event.name, winner?.displayName),
          targetRoute: `/events/${event.id}`,
        })
      }
    }),
})
