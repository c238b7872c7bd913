import { and, eq, gt } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError } from '../../http/errors.js'
import { recordAuditEntry } from '../audit/service.js'
import type { Session } from '../auth/sessions.js'
import { saveRecap } from '../recaps/store.js'
import { recaps } from '../recaps/tables.js'
import { lockWallet } from '../wallet/ledger.js'
import { findCurrentVersion } from './history.js'
import { planIdentityUpdates, saveIdentityUpdates } from './identities.js'
import { lockImport, savePreview, type Preview } from './imports.js'
import { notifyReportImported } from './notifications.js'
import { loadRows } from './rows.js'
import type { confirmationInput } from './schemas.js'
import { reportImports, type ReportImport } from './tables.js'

type Confirmation = z.output<typeof confirmationInput>

const AUDIT_ACTIONS_BY_ORIGIN = {
  upload: 'report_imported',
  restore: 'report_restored',
  recalculation: 'report_recalculated',
} as const

function findRefusal({ month, summary }: ReportImport, input: Confirmation): ApiError | undefined {
  if (input.digest !== undefined && input.digest !== summary.digest) {
    return new ApiError(409, 'preview_changed', 'The result has changed since this preview.')
  }
  if (summary.blocker === 'columns_missing') {
    const message = `No column is mapped to: ${summary.missingFields.join(', ')}.`
    return new ApiError(422, summary.blocker, message, { fields: summary.missingFields })
  }
  if (summary.blocker === 'full_report_exists') {
    const message = `A provisional report cannot replace the full report of ${month}.`
    return new ApiError(409, summary.blocker, message, { month })
  }
  if (summary.replacement && !input.replaceExisting) {
    return new ApiError(409, 'report_exists', `${month} already has a report.`, { month })
  }
  if (summary.blocker) return new ApiError(422, summary.blocker, 'The file has no usable row.')
  return undefined
}

/** An older file may hold handles that creators have since changed, so it renames nobody. */
async function isLatestUpload(context: Context, report: ReportImport): Promise<boolean> {
  const isLaterRecap = and(eq(recaps.agencyId, report.agencyId), gt(recaps.month, report.month))
  return report.origin === 'upload' && (await context.db.$count(recaps, isLaterRecap)) === 0
}

/** Makes the preview the month's current version. The transaction must hold the wallet lock. */
export async function commitPreview(
  context: Context,
  session: Session,
  { report, calculation }: Preview,
  isPaidExternally: boolean,
): Promise<ReportImport> {
  const { agencyId, month } = report
  const allowsRenames = await isLatestUpload(context, report)
  const updates = planIdentityUpdates(
    calculation.readyRows,
    calculation.creatorIndex,
    allowsRenames,
  )
  await saveIdentityUpdates(context, agencyId, updates)
  await saveRecap(context, {
    ...calculation.coverage,
    agencyId,
    month,
    isPaidExternally: calculation.previousRecap?.isPaidExternally ?? isPaidExternally,
    terms: calculation.terms,
    rows: calculation.recapRows,
  })
  await recordAuditEntry(context, session, {
    action: AUDIT_ACTIONS_BY_ORIGIN[report.origin],
    subject: report.fileName,
    month,
    amountIdr: calculation.totals.netIdr,
  })
  const currentVersion = await findCurrentVersion(context, agencyId, month)
  const reports = await context.db
    .update(reportImports)
    .set({ status: 'calculated', version: (currentVersion?.version ?? 0) + 1 })
    .where(eq(reportImports.id, report.id))
    .returning()
  return getFirstRow(reports)
}

/** Calculates the preview again under the wallet lock and stores it. A repeat changes nothing. */
export async function confirmImport(
  context: Context,
  session: Session,
  id: string,
  input: Confirmation,
): Promise<ReportImport> {
  const result = await runInTransaction(context, async (context) => {
    await lockWallet(context, session.agencyId)
    const report = await lockImport(context, session.agencyId, id)
    if (report.status === 'calculated') return report

    const preview = await savePreview(
      context,
      report,
      await loadRows(context, id),
      session.timeZone,
    )
    // The refusal is returned, not thrown, so that the refreshed preview is committed.
    const refusal = findRefusal(preview.report, input)
    if (refusal) return refusal

    const isPaidExternally =
      input.isPaidExternally ?? preview.report.summary.isPaidExternallyByDefault
    const confirmedReport = await commitPreview(context, session, preview, isPaidExternally)
    await notifyReportImported(context, report.agencyId, report.month, preview.calculation.totals)
    return confirmedReport
  })
  if (result instanceof ApiError) throw result
  return result
}
