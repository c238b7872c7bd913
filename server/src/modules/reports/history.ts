import { randomUUID } from 'node:crypto'
import { and, desc, eq, getTableColumns, max } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import type { Month } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import { recaps } from '../recaps/tables.js'
import type { ImportSettings } from './calculation.js'
import { getImport, savePreview } from './imports.js'
import { loadRows } from './rows.js'
import type { versionOutput } from './schemas.js'
import { reportImports, type ReportImport } from './tables.js'

const isCalculated = eq(reportImports.status, 'calculated')

export async function findCurrentVersion(
  context: Context,
  agencyId: string,
  month: Month,
): Promise<ReportImport | undefined> {
  const [report] = await context.db
    .select()
    .from(reportImports)
    .where(and(eq(reportImports.agencyId, agencyId), eq(reportImports.month, month), isCalculated))
    .orderBy(desc(reportImports.version))
    .limit(1)
  return report
}

/** Lists confirmed imports, from the latest month and version. */
export async function listVersions(
  context: Context,
  agencyId: string,
  query: PageQuery,
): Promise<Page<z.input<typeof versionOutput>>> {
  const keyset = createKeyset(query, 'desc', [reportImports.month, reportImports.version])
  const siblings = alias(reportImports, 'siblings')
  const latestVersion = context.db
    .select({ version: max(siblings.version) })
    .from(siblings)
    .where(
      and(
        eq(siblings.agencyId, agencyId),
        eq(siblings.month, reportImports.month),
        eq(siblings.status, 'calculated'),
      ),
    )
  const { layout, ...columns } = getTableColumns(reportImports)
  const rows = await context.db
    .select({
      ...columns,
      isCurrent: eq(reportImports.version, latestVersion).mapWith(Boolean),
      isRecapProvisional: recaps.isProvisional,
    })
    .from(reportImports)
    .innerJoin(recaps, and(eq(recaps.agencyId, agencyId), eq(recaps.month, reportImports.month)))
    .where(and(eq(reportImports.agencyId, agencyId), isCalculated, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const versions = rows.map((row) => ({
    ...row,
    ...row.summary,
    importedAt: row.updatedAt,
    canRestore: !row.isCurrent && (row.isRecapProvisional || !row.summary.isProvisional),
  }))
  return keyset.toPage(versions, (row) => [row.month, row.version])
}

/** Previews the rows of `source` again. Counted rows keep their creators, whatever their handles. */
async function copyToPreview(
  context: Context,
  { summary, ...source }: ReportImport,
  origin: ReportImport['origin'],
  timeZone: string,
): Promise<ReportImport> {
  const rows = await loadRows(context, source.id)
  for (const row of rows) {
    row.linkedCreatorId = row.storedOutcome?.creatorId ?? null
    row.storedOutcome = undefined
  }
  const settings: ImportSettings = {
    ...source,
    id: randomUUID(),
    status: 'previewed',
    origin,
    isMonthChosen: true,
    chosenTermsSource: null,
    version: 0,
  }
  const { report } = await runInTransaction(context, (context) =>
    savePreview(context, settings, rows, timeZone),
  )
  return report
}

export async function previewRestore(
  context: Context,
  session: Session,
  id: string,
): Promise<ReportImport> {
  const source = await getImport(context, session.agencyId, id)
  if (source.status !== 'calculated') {
    throw new ApiError(404, 'not_found', 'The report has not been confirmed.')
  }
  return copyToPreview(context, source, 'restore', session.timeZone)
}

export async function previewRecalculation(
  context: Context,
  session: Session,
  month: Month,
): Promise<ReportImport> {
  const source = await findCurrentVersion(context, session.agencyId, month)
  if (!source) throw new ApiError(404, 'not_found', `The report of ${month} does not exist.`)
  return copyToPreview(context, source, 'recalculation', session.timeZone)
}
