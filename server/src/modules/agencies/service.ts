import { randomBytes } from 'node:crypto'
import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { openWallet } from '../wallet/ledger.js'
import type { agencyInput } from './schemas.js'
import { agencies, type Agency } from './tables.js'

const DEFAULT_TIME_ZONE = 'Asia/Jakarta'

function createSlug(name: string): string {
  const words = name.toLowerCase().match(/[a-z0-9]+/g) ?? []
  return [...words.slice(0, 4), randomBytes(3).toString('hex')].join('-')
}

export async function getAgency(context: Context, id: string): Promise<Agency> {
  return requireRow(await context.db.select().from(agencies).where(eq(agencies.id, id)), 'agency')
}

export function saveAgency(
  context: Context,
  id: string,
  input: z.output<typeof agencyInput>,
): Promise<void> {
  const fields = {
    name: input.name,
    commissionBasisPoints: input.commissionPct,
    timeZone: input.timeZone,
  }
  return runInTransaction(context, async (context) => {
    await context.db
      .insert(agencies)
      .values({
        ...fields,
        id,
        timeZone: input.timeZone ?? DEFAULT_TIME_ZONE,
        slug: createSlug(input.name),
        referralCode: randomBytes(5).toString('hex').toUpperCase(),
        createdAt: context.clock.now(),
      })
      .onConflictDoUpdate({ target: agencies.id, set: fields })
    await openWallet(context, id)
  })
}
