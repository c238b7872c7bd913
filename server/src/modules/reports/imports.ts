import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError, requireRow } from '../../http/errors.js'
import { calculateImport, type ImportCalculation, type ImportSettings } from './calculation.js'
import { saveNetChanges } from './changes.js'
import { getLastMonth } from './coverage.js'
import type { ReportRow } from './row-checks.js'
import { saveRows } from './rows.js'
import type { importOutput } from './schemas.js'
import { summariseImport } from './summary.js'
import { reportImports, type ReportImport } from './tables.js'

export type Preview = { report: ReportImport; calculation: ImportCalculation }

function selectImport(context: Context, agencyId: string, id: string) {
  return context.db
    .select()
    .from(reportImports)
    .where(and(eq(reportImports.agencyId, agencyId), eq(reportImports.id, id)))
}

export async function getImport(
  context: Context,
  agencyId: string,
  id: string,
): Promise<ReportImport> {
  return requireRow(await selectImport(context, agencyId, id), 'report')
}

/** A transaction that also needs the wallet lock takes that one first. */
export async function lockImport(
  context: Context,
  agencyId: string,
  id: string,
): Promise<ReportImport> {
  return requireRow(await selectImport(context, agencyId, id).for('update'), 'report')
}

export async function lockPreview(
  context: Context,
  agencyId: string,
  id: string,
): Promise<ReportImport> {
  const report = await lockImport(context, agencyId, id)
  if (report.status === 'previewed') return report
  throw new ApiError(409, 'report_confirmed', 'The report is confirmed and cannot be edited.')
}

/** Calculates `rows` and stores the import with its summary, row outcomes and net changes. */
export async function savePreview(
  context: Context,
  settings: ImportSettings & Partial<Pick<ReportImport, 'summary'>>,
  rows: ReportRow[],
  timeZone: string,
): Promise<Preview> {
  const now = context.clock.now()
  const calculation = await calculateImport(context, settings, rows, timeZone)
  const summary = await summariseImport(calculation, settings.month, getLastMonth(now, timeZone))
  const fields = { ...settings, summary, updatedAt: now }
  const reports = await context.db
    .insert(reportImports)
    .values(fields)
    .onConflictDoUpdate({ target: reportImports.id, set: fields })
    .returning()
  await saveRows(context, settings.id, calculation.checkedRows)
  if (summary.digest !== settings.summary?.digest) {
    await saveNetChanges(context, settings.id, calculation.changes)
  }
  return { report: getFirstRow(reports), calculation }
}

export function describeImport(report: ReportImport): z.input<typeof importOutput> {
  const { layout, summary } = report
  return { ...report, ...layout, ...summary, fileMonth: layout.period?.month ?? null }
}
