import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import {
  amountColumn,
  bytesColumn,
  idColumn,
  instantColumn,
  largeCountColumn,
} from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'
import type { CellProblem, ColumnMapping, ParsedReport } from './parser/types.js'
import type { RowProblemCode } from './row-checks.js'
import type { ImportSummary } from './schemas.js'

export const IMPORT_STATUSES = ['previewed', 'calculated'] as const
export const IMPORT_ORIGINS = ['upload', 'restore', 'recalculation'] as const
export const TERMS_SOURCES = ['current', 'stored'] as const

export type FileLayout = Omit<ParsedReport, 'rows'>

export const reportFiles = pgTable('report_files', {
  id: idColumn(),
  /** The uploaded bytes, gzipped. */
  content: bytesColumn().notNull(),
})

/** A preview, or once it is confirmed, one version of a month's report. */
export const reportImports = pgTable(
  'report_imports',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    status: text({ enum: IMPORT_STATUSES }).notNull(),
    origin: text({ enum: IMPORT_ORIGINS }).notNull(),
    /** A restore or recalculation shares the file of the import that it was copied from. */
    fileId: uuid()
      .notNull()
      .references(() => reportFiles.id),
    fileName: text().notNull(),
    uploadedAt: instantColumn().notNull(),
    layout: jsonb().$type<FileLayout>().notNull(),
    month: text().notNull(),
    /** False while `month` is a default, which the file's period may replace. */
    isMonthChosen: boolean().notNull(),
    /** Null until the owner overrides the default source of the terms. */
    chosenTermsSource: text({ enum: TERMS_SOURCES }),
    summary: jsonb().$type<ImportSummary>().notNull(),
    /** Counts the month's confirmed imports from 1. It is 0 for a preview. */
    version: integer().notNull().default(0),
    /** The time of the latest edit of a preview, or of the confirmation. */
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.agencyId, table.month, table.version)
      .where(sql`${table.status} = 'calculated'`),
    index()
      .on(table.updatedAt)
      .where(sql`${table.status} = 'previewed'`),
    index().on(table.fileId),
  ],
)

export type ReportImport = typeof reportImports.$inferSelect

const importIdColumn = () =>
  uuid()
    .notNull()
    .references(() => reportImports.id, { onDelete: 'cascade' })

// Creators are never deleted, so the two bulk-written tables below do without a foreign key to them.

export const reportRows = pgTable(
  'report_rows',
  {
    importId: importIdColumn(),
    rowNumber: integer().notNull(),
    externalId: text(),
    handle: text(),
    displayName: text(),
    diamonds: largeCountColumn(),
    liveMinutes: largeCountColumn(),
    validDays: largeCountColumn(),
    cellProblem: jsonb().$type<CellProblem>(),
    /** Overrides matching by id and handle. */
    linkedCreatorId: uuid(),
    creatorId: uuid(),
    problemCode: text().$type<RowProblemCode>(),
    /** The other row of a repeat. */
    relatedRowNumber: integer(),
    /** 0 for a row with a problem and 1 for a ready row, so that problems sort first. */
    sortGroup: integer()
      .notNull()
      .generatedAlwaysAs(sql`(problem_code is null)::int`),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.rowNumber] }),
    index().on(table.importId, table.sortGroup, table.rowNumber),
  ],
)

/** How an import that replaces a recap changes each affected creator's net. */
export const reportChanges = pgTable(
  'report_changes',
  {
    importId: importIdColumn(),
    creatorId: uuid().notNull(),
    previousNetIdr: amountColumn(),
    netIdr: amountColumn(),
    overpaidIdr: amountColumn().notNull(),
    sortGroup: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`case when overpaid_idr > 0 then 2 when net_idr is null then 1 else 0 end`,
      ),
    differenceIdr: amountColumn()
      .notNull()
      .generatedAlwaysAs(sql`abs(coalesce(net_idr, 0) - coalesce(previous_net_idr, 0))`),
  },
  (table) => [
    primaryKey({
      name: 'report_changes_pk',
      columns: [table.importId, table.sortGroup, table.differenceIdr, table.creatorId],
    }),
  ],
)

export const reportMappings = pgTable(
  'report_mappings',
  {
    agencyId: agencyIdColumn(),
    headerSignature: text().notNull(),
    mapping: jsonb().$type<ColumnMapping>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.agencyId, table.headerSignature] })],
)
