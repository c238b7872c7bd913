import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import type { Month } from '../../lib/months.js'
import { recaps, type Recap } from '../recaps/tables.js'
import { lockWallet } from '../wallet/ledger.js'
import { invalidateOwedAmount } from '../wallet/owed.js'

/** Call it in a transaction: the mark changes what creators may withdraw. */
export async function setPaidMark(
  context: Context,
  agencyId: string,
  month: Month,
  isPaidExternally: boolean,
): Promise<Recap> {
  await lockWallet(context, agencyId)
  const rows = await context.db
    .update(recaps)
    .set({ isPaidExternally })
    .where(and(eq(recaps.agencyId, agencyId), eq(recaps.month, month)))
    .returning()
  await invalidateOwedAmount(context, agencyId)
  return requireRow(rows, `recap of ${month}`)
}
