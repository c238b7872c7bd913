import { randomUUID } from 'node:crypto'
import { subDays } from 'date-fns'
import { millisecondsInDay } from 'date-fns/constants'
import type { Context } from '../../src/context.js'
import { getMonth, shiftMonth, type Month } from '../../src/lib/months.js'
import { saveAgency } from '../../src/modules/agencies/service.js'
import { saveAccount, updateAccount } from '../../src/modules/auth/accounts.js'
import { hashPin } from '../../src/modules/auth/secrets.js'
import type { Session } from '../../src/modules/auth/sessions.js'
import { saveBonusLevels } from '../../src/modules/bonus-levels/service.js'
import { creators, type Creator } from '../../src/modules/creators/tables.js'
import { saveDiamondRate } from '../../src/modules/pricing/service.js'
import { TEST_LOGINS } from './logins.js'
import { createDemoPerson } from './people.js'

export const DEMO_AGENCY_ID = '5a266a20-0000-4000-8000-000000000001'

const CREATOR_COUNT = 214
const BANK_NAMES = ['BCA', 'Mandiri', 'BRI', 'BNI']

const BONUS_LEVELS = [
  { level: 1, minDiamonds: 10_000, minHours: 20, minValidDays: 7, bonusIdr: 200_000n },
  { level: 2, minDiamonds: 40_000, minHours: 40, minValidDays: 12, bonusIdr: 600_000n },
  { level: 3, minDiamonds: 120_000, minHours: 60, minValidDays: 18, bonusIdr: 1_500_000n },
  { level: 4, minDiamonds: 300_000, minHours: 90, minValidDays: 22, bonusIdr: 2_500_000n },
  { level: 5, minDiamonds: 500_000, minHours: 110, minValidDays: 25, bonusIdr: 4_000_000n },
]

export type DemoAgency = {
  id: string
  /** The owner as services expect them. It is not a stored session. */
  session: Session
  /** Ordered from the largest earner to the smallest. */
  creators: Creator[]
  lastMonth: Month
}

/** Returns `context` with its clock `days` in the past, to give demo records a history. */
export function rewindClock(context: Context, days: number): Context {
  const instant = new Date(context.clock.now().getTime() - days * millisecondsInDay)
  return { ...context, clock: { now: () => instant } }
}

async function seedAccounts(context: Context, ownerId: string): Promise<void> {
  const { password } = TEST_LOGINS
  const agencyId = DEMO_AGENCY_ID
  await saveAgency(context, agencyId, { name: 'Bintang Timur', commissionPct: 2000 })
  await saveAccount(context, ownerId, {
    agencyId,
    password,
    role: 'owner',
    name: 'Maya Santoso',
    email: TEST_LOGINS.ownerEmail,
  })
  await updateAccount(context, ownerId, {
    pinHash: await hashPin(TEST_LOGINS.pin, context.config.PIN_PEPPER),
  })
  await saveAccount(context, randomUUID(), {
    agencyId,
    password,
    role: 'creator',
    name: 'Dinda Ayu',
    email: TEST_LOGINS.creatorEmail,
  })

  const newAgencyId = randomUUID()
  await saveAgency(context, newAgencyId, { name: 'Langit Senja', commissionPct: 2000 })
  await saveAccount(context, randomUUID(), {
    agencyId: newAgencyId,
    password,
    role: 'owner',
    name: 'Bima Hartono',
    email: TEST_LOGINS.newOwnerEmail,
  })
}

/** The largest earners are all active. */
function getCreatorStatus(index: number): Creator['status'] {
  if (index <= 40) return 'active'
  if (index % 17 === 0) return 'inactive'
  return index % 61 === 0 ? 'left' : 'active'
}

function seedCreators(context: Context): Promise<Creator[]> {
  const rows = Array.from({ length: CREATOR_COUNT }, (_, index) => ({
    ...createDemoPerson(index),
    agencyId: DEMO_AGENCY_ID,
    status: getCreatorStatus(index),
    bankLabel: `${BANK_NAMES[index % BANK_NAMES.length]} •••• ${1000 + ((index * 3571 + 3471) % 9000)}`,
    joinedAt: subDays(
      context.clock.now(),
      index < 150 ? 700 - index * 2 : (CREATOR_COUNT - index) * 5,
    ),
  }))
  return context.db.insert(creators).values(rows).returning()
}

export async function seedAgency(context: Context): Promise<DemoAgency> {
  const now = context.clock.now()
  const session = {
    id: randomUUID(),
    ownerId: randomUUID(),
    agencyId: DEMO_AGENCY_ID,
    timeZone: 'Asia/Jakarta',
    expiresAt: now,
  }
  await seedAccounts(context, session.ownerId)
  await saveDiamondRate(context, '2020-01', 750_000)
  await saveBonusLevels(context, DEMO_AGENCY_ID, BONUS_LEVELS)
  return {
    id: DEMO_AGENCY_ID,
    session,
    creators: await seedCreators(context),
    lastMonth: shiftMonth(getMonth(now, session.timeZone), -1),
  }
}
