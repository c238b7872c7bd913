import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { amountColumn, idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'
import { creatorIdColumn } from '../creators/tables.js'

export const CAMPAIGN_TYPES = ['clipper', 'comment', 'story', 'endorsement'] as const
export const CAMPAIGN_STATUSES = ['draft', 'published', 'closed'] as const
export const SUBMISSION_STATUSES = ['pending', 'approved', 'rejected'] as const

export const campaigns = pgTable(
  'campaigns',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    type: text({ enum: CAMPAIGN_TYPES }).notNull(),
    title: text().notNull(),
    brief: text().notNull(),
    rewardIdr: amountColumn().notNull(),
    quota: integer().notNull(),
    deadline: instantColumn().notNull(),
    status: text({ enum: CAMPAIGN_STATUSES }).notNull().default('draft'),
    /** Set at publication. A draft is priced with the platform's current fee. */
    feeBasisPoints: integer(),
    approvedCount: integer().notNull().default(0),
    refundIdr: amountColumn()
      .notNull()
      .default(sql`0`),
    /** When the campaign entered its current status. Lists are ordered by it. */
    statusChangedAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.agencyId, table.status, table.statusChangedAt, table.id),
    index()
      .on(table.deadline)
      .where(sql`${table.status} = 'published'`),
    check('campaigns_within_quota', sql`${table.approvedCount} <= ${table.quota}`),
  ],
)

export type Campaign = typeof campaigns.$inferSelect

export const submissions = pgTable(
  'submissions',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    campaignId: uuid()
      .notNull()
      .references(() => campaigns.id),
    creatorId: creatorIdColumn(),
    contentUrl: text().notNull(),
    status: text({ enum: SUBMISSION_STATUSES }).notNull().default('pending'),
    reason: text(),
    /** True if the closing job rejected the submission because the review period ended. */
    isExpired: boolean().notNull().default(false),
    submittedAt: instantColumn().notNull(),
    decidedAt: instantColumn(),
  },
  (table) => [
    index().on(table.campaignId, table.status, table.submittedAt, table.id),
    index().on(table.campaignId, table.submittedAt, table.id),
    index().on(table.creatorId, table.submittedAt, table.id),
    index()
      .on(table.agencyId)
      .where(sql`${table.status} = 'pending'`),
    uniqueIndex('submissions_one_approval_per_creator')
      .on(table.campaignId, table.creatorId)
      .where(sql`${table.status} = 'approved'`),
  ],
)

export type Submission = typeof submissions.$inferSelect
