import { sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { bindArray } from '../../db/rows.js'
import type { Language } from '../../http/language.js'
import type { Page, PageQuery } from '../../http/pagination.js'
import type { Month } from '../../lib/months.js'
import { creators } from '../creators/tables.js'
import { listRecapRows } from '../recaps/rows.js'
import { getRecap } from '../recaps/store.js'
import { creatorMonths, type Recap } from '../recaps/tables.js'
import { isWithdrawable, loadAgencyNets } from '../withdrawals/available-net.js'
import { selectBonusPositions } from '../withdrawals/bonus-positions.js'
import { calculateBonusPayout } from '../withdrawals/bonus-rule.js'
import { createDocumentHeader, type DocumentHeader } from './document-header.js'
import {
  acquireWorkbookLock,
  serializeRows,
  readSnapshot,
  type SerializedRows,
} from './snapshot.js'

export type RecapExportRow = Awaited<ReturnType<typeof listRecapRows>>['items'][number] & {
  bankLabel: string | null
  bonusPaidIdr: bigint
  bonusPayableIdr: bigint
  availableNetIdr: bigint
}

export type RecapExport = {
  documentHeader: DocumentHeader
  recap: Recap
  rows: SerializedRows<RecapExportRow>
}

async function listExportRows(
  context: Context,
  recap: Recap,
  availableNets: Map<string, bigint>,
  query: PageQuery,
): Promise<Page<RecapExportRow>> {
  const page = await listRecapRows(context, recap.agencyId, recap.month, { ...query, sort: 'net' })
  const creatorIds = page.items.map((row) => row.creatorId)
  const ids = bindArray(creatorIds, 'uuid')
  const accounts = await context.db
    .select({ id: creators.id, bankLabel: creators.bankLabel })
    .from(creators)
    .where(sql`${creators.id} = any(${ids})`)
  const positions = await selectBonusPositions(
    context,
    recap,
    sql`${creatorMonths.creatorId} = any(${ids})`,
  )

  const bankLabels = new Map(accounts.map(({ id, bankLabel }) => [id, bankLabel]))
  const positionsById = new Map(positions.map((position) => [position.creatorId, position]))
  const items = page.items.map((row) => {
    const position = positionsById.get(row.creatorId)
    return {
      ...row,
      bankLabel: bankLabels.get(row.creatorId) ?? null,
      bonusPaidIdr: position?.monthPayoutIdr ?? 0n,
      bonusPayableIdr: position && isWithdrawable(recap) ? calculateBonusPayout(position) : 0n,
      availableNetIdr: availableNets.get(row.creatorId) ?? 0n,
    }
  })
  return { ...page, items }
}

export function getRecapExport(
  context: Context,
  agencyId: string,
  month: Month,
  language: Language,
): Promise<RecapExport> {
  return readSnapshot(context, async (context) => {
    await acquireWorkbookLock(context, agencyId)
    const recap = await getRecap(context, agencyId, month)
    const availableNets = await loadAgencyNets(context, agencyId)
    return {
      documentHeader: await createDocumentHeader(context, agencyId, language, recap),
      recap,
      rows: await serializeRows((query) => listExportRows(context, recap, availableNets, query)),
    }
  })
}
