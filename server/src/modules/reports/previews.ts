import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import type { UploadedFile } from '../../http/upload.js'
import type { Month } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import type { ImportSettings } from './calculation.js'
import { getLastMonth, resolveMonth } from './coverage.js'
import { getFileContent, packFile, type PackedFile } from './files.js'
import { getImport, lockPreview, savePreview, type Preview } from './imports.js'
import { assertMappingFits, loadMappings, saveMapping } from './mappings.js'
import { parseReport } from './parser/parse-report.js'
import type { ColumnMapping, ParsedReport } from './parser/types.js'
import { loadRows, toReportRows } from './rows.js'
import type { previewSettingsInput } from './schemas.js'
import { reportFiles, reportRows, type ReportImport } from './tables.js'

/** Stores `file` and the preview of its parsed content. */
export function createPreview(
  context: Context,
  { agencyId, timeZone }: Session,
  file: PackedFile,
  { rows, ...layout }: ParsedReport,
  chosenMonth: Month | undefined,
): Promise<Preview> {
  const now = context.clock.now()
  const settings: ImportSettings = {
    ...resolveMonth(chosenMonth, layout, getLastMonth(now, timeZone)),
    id: randomUUID(),
    agencyId,
    status: 'previewed',
    origin: 'upload',
    fileId: randomUUID(),
    fileName: file.name,
    uploadedAt: now,
    layout,
    chosenTermsSource: null,
    version: 0,
    updatedAt: now,
  }
  return runInTransaction(context, async (context) => {
    await context.db
      .insert(reportFiles)
      .values({ id: settings.fileId, content: file.gzippedContent })
    return savePreview(context, settings, await toReportRows(rows), timeZone)
  })
}

export async function uploadReport(
  context: Context,
  session: Session,
  file: UploadedFile,
  chosenMonth: Month | undefined,
): Promise<ReportImport> {
  const knownMappings = await loadMappings(context, session.agencyId)
  const [parsedReport, packedFile] = await Promise.all([
    parseReport({ content: file.content, knownMappings }),
    packFile(file),
  ])
  return (await createPreview(context, session, packedFile, parsedReport, chosenMonth)).report
}

async function parseWithMapping(
  context: Context,
  report: ReportImport,
  mapping: ColumnMapping,
): Promise<ParsedReport> {
  assertMappingFits(mapping, report.layout.headers)
  const content = await getFileContent(context, report.fileId)
  return parseReport({ content, knownMappings: { [report.layout.headerSignature]: mapping } })
}

/** Applies `input` and calculates the preview again. An empty `input` only refreshes it. */
export async function updatePreview(
  context: Context,
  { agencyId, timeZone }: Session,
  id: string,
  input: z.output<typeof previewSettingsInput>,
): Promise<ReportImport> {
  // Parsing takes seconds for a large file, so it happens before the transaction.
  const parsedReport =
    input.mapping &&
    (await parseWithMapping(context, await getImport(context, agencyId, id), input.mapping))

  return runInTransaction(context, async (context) => {
    const report = await lockPreview(context, agencyId, id)
    if (input.month && input.month !== report.month && report.origin !== 'upload') {
      throw new ApiError(400, 'invalid_request', `month: a ${report.origin} keeps its month`)
    }

    const { rows: parsedRows, ...layout } = parsedReport ?? { ...report.layout, rows: undefined }
    if (parsedRows) {
      await context.db.delete(reportRows).where(eq(reportRows.importId, id))
      if (layout.missingFields.length === 0) await saveMapping(context, agencyId, layout)
    }
    const chosenMonth = input.month ?? (report.isMonthChosen ? report.month : undefined)
    const { month, isMonthChosen } = resolveMonth(chosenMonth, layout, report.month)
    const chosenTermsSource =
      input.termsSource ?? (month === report.month ? report.chosenTermsSource : null)
    const settings = { ...report, layout, month, isMonthChosen, chosenTermsSource }
    const rows = await (parsedRows ? toReportRows(parsedRows) : loadRows(context, id))
    return (await savePreview(context, settings, rows, timeZone)).report
  })
}
