import { randomUUID } from 'node:crypto'
import type { Response } from 'supertest'
import { runInTransaction } from '../../src/context.js'
import { getFirstRow } from '../../src/db/rows.js'
import { countDaysInMonth } from '../../src/lib/months.js'
import { saveBonusLevels } from '../../src/modules/bonus-levels/service.js'
import { creators, type Creator } from '../../src/modules/creators/tables.js'
import {
  calculateEarnings,
  type BonusLevel,
  type Performance,
} from '../../src/modules/recaps/calculation.js'
import { getCurrentTerms, saveRecap } from '../../src/modules/recaps/store.js'
import { postTransactions } from '../../src/modules/wallet/ledger.js'
import { createClient, type Client, type Method } from './client.js'
import type { TestServer } from './test-server.js'

export const PASSWORD = 'correct horse battery'
export const PIN = '246810'
export const LEVEL_1: BonusLevel = {
  level: 1,
  minDiamonds: 10_000,
  minHours: 20,
  minValidDays: 0,
  bonusIdr: 200_000n,
}

export type PinHeaders = { 'X-Pin-Token': string; 'Idempotency-Key': string }
type AgencyOptions = {
  balanceIdr?: number
  commissionPct?: number
  levels?: BonusLevel[]
  hasPin?: boolean
}
type RecapOptions = {
  isProvisional?: boolean
  isPaidExternally?: boolean
  coveredDayCount?: number
}

/** A signed-in owner. The HTTP methods send their session token. */
export type TestAgency = Client & {
  id: string
  ownerId: string
  email: string
  token: string
  /** Verifies the PIN and returns the headers that authorise this one request. */
  authoriseRequest: (method: Method, path: string, body?: object) => Promise<PinHeaders>
  sendWithPin: (method: Method, path: string, body?: object) => Promise<Response>
  createCreator: (fields?: Partial<Creator>) => Promise<Creator>
  /** Stores a calculated month without a report file. Figures that are left out are 0. */
  seedRecap: (
    month: string,
    rows: ({ creatorId: string } & Partial<Performance>)[],
    options?: RecapOptions,
  ) => Promise<void>
}

export async function createTestAgency(
  server: TestServer,
  { balanceIdr = 0, commissionPct = 20, levels = [], hasPin = true }: AgencyOptions = {},
): Promise<TestAgency> {
  const { context } = server
  const id = randomUUID()
  const ownerId = randomUUID()
  const email = `${ownerId}@example.com`
  await server.platform
    .put(`/platform/agencies/${id}`, { name: 'Bintang Timur', commissionPct })
    .expect(200)
  await server.platform
    .put(`/platform/accounts/${ownerId}`, {
      agencyId: id,
      name: 'Maya Santoso',
      email,
      password: PASSWORD,
      role: 'owner',
    })
    .expect(200)
  const { token } = (
    await server.anonymous.post('/auth/login', { email, password: PASSWORD }).expect(200)
  ).body
  const client = createClient(server.url, token)
  if (hasPin) await client.post('/pin', { pin: PIN }).expect(200)
  await saveBonusLevels(context, id, levels)
  if (balanceIdr > 0) {
    await runInTransaction(context, (context) =>
      postTransactions(context, id, [
        { type: 'settlement', amountIdr: BigInt(balanceIdr), refId: randomUUID() },
      ]),
    )
  }

  const agency: TestAgency = {
    ...client,
    id,
    ownerId,
    email,
    token,
    async authoriseRequest(method, path, body = {}) {
      const response = await client
        .post('/pin/verify', { pin: PIN, request: { method, path, body } })
        .expect(200)
      return { 'X-Pin-Token': response.body.pinToken, 'Idempotency-Key': randomUUID() }
    },
    async sendWithPin(method, path, body = {}) {
      const headers = await agency.authoriseRequest(method, path, body)
      return client[method](path, body).set(headers)
    },
    async createCreator(fields) {
      const defaults = {
        agencyId: id,
        handle: `creator_${randomUUID().slice(0, 8)}`,
        displayName: 'Dinda Ayu',
        joinedAt: context.clock.now(),
      }
      return getFirstRow(
        await context.db
          .insert(creators)
          .values({ ...defaults, ...fields })
          .returning(),
      )
    },
    async seedRecap(month, figures, options) {
      const terms = await getCurrentTerms(context, id, month)
      const rows = figures
        .map((row) => ({ diamonds: 0, liveMinutes: 0, validDays: 0, ...row }))
        .map((row) => ({ ...row, ...calculateEarnings(row, terms, 0n) }))
      const defaults = {
        isProvisional: false,
        isPaidExternally: false,
        coveredDayCount: countDaysInMonth(month),
      }
      await runInTransaction(context, (context) =>
        saveRecap(context, { ...defaults, ...options, agencyId: id, month, terms, rows }),
      )
    },
  }
  return agency
}
