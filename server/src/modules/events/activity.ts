import { sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { defineJob } from '../../jobs/job.js'
import type { Activity } from './schemas.js'

export type ActivityResult = {
  acceptedCount: number
  unknownCreatorIds: string[]
  changedEventIds: string[]
}

/**
 * Adds each new activity to the running events of its creator's agency whose period contains
 * `occurredAt`. Sums and maxima do not depend on order. Both inserts lock rows in key order, so
 * concurrent batches cannot deadlock.
 */
export async function recordActivities(
  context: Context,
  activities: Activity[],
): Promise<ActivityResult> {
  const now = context.clock.now()
  const { rows } = await context.db.execute<ActivityResult>(sql`
    with received as (
      select distinct on (activity.id) activity.*, creators.agency_id, creators.status
      from json_to_recordset(${JSON.stringify(activities)}::json) as activity (
        id uuid, "creatorId" uuid, "occurredAt" timestamptz, diamonds int, "liveMinutes" int
      )
      left join creators on creators.id = activity."creatorId"
    ), accepted as (
      insert into live_activities (id, agency_id, occurred_at)
      select id, agency_id, "occurredAt" from received where agency_id is not null order by id
      on conflict do nothing
      returning id
    ), increments as (
      select events.id as event_id, received."creatorId", received."occurredAt",
        case events.metric when 'hours' then "liveMinutes" else diamonds end as amount
      from received
      join accepted using (id)
      join events on events.agency_id = received.agency_id
        and events.start_at <= least(received."occurredAt", ${now})
        and events.end_at > greatest(received."occurredAt", ${now})
      where received.status <> 'left'
    ), changed as (
      insert into event_scores (event_id, creator_id, score, reached_at)
      select event_id, "creatorId", sum(amount), max("occurredAt") from increments
      where amount > 0
      group by event_id, "creatorId"
      order by event_id, "creatorId"
      on conflict (event_id, creator_id) do update set
        score = event_scores.score + excluded.score,
        reached_at = greatest(event_scores.reached_at, excluded.reached_at)
      returning event_id
    )
    select
      (select count(*)::int from accepted) as "acceptedCount",
      array(select distinct "creatorId" from received where agency_id is null) as "unknownCreatorIds",
      array(select distinct event_id from changed) as "changedEventIds"
  `)
  return getFirstRow(rows)
}

/** No event starts in the past, so an activity older than every unfinished event cannot count. */
export const deleteOldActivitiesJob = defineJob({
  name: 'delete_old_activities',
  cron: '40 19 * * *',
  async run(context) {
    const now = context.clock.now()
    await context.db.execute(sql`
      delete from live_activities
      where occurred_at < ${now}::timestamptz - interval '1 day'
        and not exists (
          select from events
          where events.agency_id = live_activities.agency_id
            and events.start_at <= live_activities.occurred_at and events.end_at > ${now}
        )
    `)
  },
})
