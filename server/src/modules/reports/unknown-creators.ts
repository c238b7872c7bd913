import { and, eq, sql } from 'drizzle-orm'
import { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { bindArray } from '../../db/rows.js'
import { unnestRows } from '../../db/unnest.js'
import { ApiError, requireRow } from '../../http/errors.js'
import { idSchema } from '../../http/schemas.js'
import { defineWebhook, enqueueWebhooks } from '../../integrations/webhooks.js'
import { mapInChunks, splitIntoChunks } from '../../lib/chunks.js'
import type { Session } from '../auth/sessions.js'
import { invalidateCreatorCounts } from '../creators/counts.js'
import { getCreator } from '../creators/lookup.js'
import { creators } from '../creators/tables.js'
import { lockWallet } from '../wallet/ledger.js'
import { loadCreatorIndex } from './creator-index.js'
import { lockPreview, savePreview } from './imports.js'
import { matchRow } from './matching.js'
import { listUnknownCreators, type ReportRow } from './row-checks.js'
import { loadRows } from './rows.js'
import { reportRows, type ReportImport } from './tables.js'

const MAX_CREATORS_PER_WEBHOOK = 250

const addedCreatorSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  externalId: z.string().nullable(),
})

export const creatorAddedWebhook = defineWebhook({
  type: 'creator.added',
  summary: `The owner added creators from a report, up to ${MAX_CREATORS_PER_WEBHOOK} per message`,
  data: z.object({ agencyId: idSchema, creators: z.array(addedCreatorSchema) }),
})

function getRow(rows: ReportRow[], rowNumber: number): ReportRow {
  return requireRow(
    rows.filter((row) => row.rowNumber === rowNumber),
    'row',
  )
}

async function insertCreators(
  context: Context,
  agencyId: string,
  rows: ReportRow[],
): Promise<void> {
  const values = unnestRows(rows, { handle: 'text', displayName: 'text', externalId: 'text' })
  const { rows: addedCreators } = await context.db.execute<z.input<typeof addedCreatorSchema>>(sql`
    insert into ${creators} (agency_id, joined_at, handle, display_name, external_id)
    select ${agencyId}, ${context.clock.now()}, handle, coalesce(display_name, handle), external_id
    from ${values} as new_creators (handle, display_name, external_id)
    on conflict do nothing
    returning id, handle, display_name as "displayName", external_id as "externalId"`)
  const batches = splitIntoChunks(addedCreators, MAX_CREATORS_PER_WEBHOOK)
  const messages = batches.map((batch) => ({ agencyId, creators: batch }))
  await enqueueWebhooks(context, creatorAddedWebhook, messages)
}

/** Adds the preview's unknown handles as creators, or only the one in row `rowNumber`. */
export function addUnknownCreators(
  context: Context,
  { agencyId, timeZone }: Session,
  id: string,
  rowNumber: number | undefined,
): Promise<ReportImport> {
  return runInTransaction(context, async (context) => {
    // Orders this with the agency's other additions, and with confirmations, which rename creators.
    await lockWallet(context, agencyId)
    const report = await lockPreview(context, agencyId, id)
    const rows = await loadRows(context, id)
    const index = await loadCreatorIndex(context, agencyId)
    const matchedRows = await mapInChunks(rowNumber ? [getRow(rows, rowNumber)] : rows, (row) => ({
      row,
      match: matchRow(row, index),
    }))
    for (const chunk of splitIntoChunks(listUnknownCreators(matchedRows))) {
      await insertCreators(context, agencyId, chunk)
    }
    await invalidateCreatorCounts(context, agencyId)
    return (await savePreview(context, report, rows, timeZone)).report
  })
}

/** Links a row and its repeats to `creatorId`, or removes the link if it is null. */
export function linkRow(
  context: Context,
  { agencyId, timeZone }: Session,
  { id, rowNumber }: { id: string; rowNumber: number },
  creatorId: string | null,
): Promise<ReportImport> {
  return runInTransaction(context, async (context) => {
    const report = await lockPreview(context, agencyId, id)
    const creator = creatorId === null ? null : await getCreator(context, agencyId, creatorId)
    const rows = await loadRows(context, id)
    const targetRow = getRow(rows, rowNumber)
    const { handle, externalId } = targetRow
    const isAffected = (row: ReportRow): boolean =>
      handle === null && externalId === null
        ? row === targetRow
        : row.handle === handle && row.externalId === externalId

    const otherRow =
      creator && rows.find((row) => row.storedOutcome?.creatorId === creator.id && !isAffected(row))
    if (otherRow) {
      const details = { handle: creator.handle, rowNumber: otherRow.rowNumber }
      const message = `${details.handle} is already in row ${details.rowNumber}.`
      throw new ApiError(409, 'creator_already_in_report', message, details)
    }
    const affectedRows = rows.filter(isAffected)
    for (const row of affectedRows) row.linkedCreatorId = creatorId
    const rowNumbers = bindArray(
      affectedRows.map((row) => row.rowNumber),
      'int',
    )
    await context.db
      .update(reportRows)
      .set({ linkedCreatorId: creatorId })
      .where(and(eq(reportRows.importId, id), sql`${reportRows.rowNumber} = any(${rowNumbers})`))
    return (await savePreview(context, report, rows, timeZone)).report
  })
}
