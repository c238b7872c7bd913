import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { idColumn, instantColumn, largeCountColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'
import { creatorIdColumn } from '../creators/tables.js'

export const EVENT_METRICS = ['diamonds', 'hours'] as const

export type PrizeTier = { rank: number; prize: string }

export const events = pgTable(
  'events',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    name: text().notNull(),
    metric: text({ enum: EVENT_METRICS }).notNull(),
    startAt: instantColumn().notNull(),
    endAt: instantColumn().notNull(),
    /** Ordered by rank. */
    prizes: jsonb().$type<PrizeTier[]>().notNull(),
    /** The number of the latest `leaderboard:update`. */
    sequence: integer().notNull().default(0),
    /** When `sequence` last increased, by the database's clock, which all processes share. */
    broadcastAt: instantColumn(),
    isResultAnnounced: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.agencyId, table.startAt, table.id),
    index().on(table.agencyId, table.endAt, table.id),
    index('events_unannounced_index')
      .on(table.endAt)
      .where(sql`not ${table.isResultAnnounced}`),
    check('events_end_after_start', sql`${table.endAt} > ${table.startAt}`),
  ],
)

export type AgencyEvent = typeof events.$inferSelect

export const eventScores = pgTable(
  'event_scores',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    creatorId: creatorIdColumn(),
    /** Diamonds or whole minutes, by the event's metric. */
    score: largeCountColumn().notNull(),
    /** The time of the latest activity that raised `score`. It breaks ties. */
    reachedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.creatorId] }),
    index('event_scores_ranking_index').on(
      table.eventId,
      table.score.desc().nullsFirst(),
      table.reachedAt,
      table.creatorId,
    ),
  ],
)

/** The ids of received live activities, kept for as long as a duplicate could count. */
export const liveActivities = pgTable('live_activities', {
  id: uuid().primaryKey(),
  agencyId: agencyIdColumn(),
  occurredAt: instantColumn().notNull(),
})
