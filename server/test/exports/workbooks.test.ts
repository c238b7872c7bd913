import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { runInTransaction } from '../../src/context.js'
import { creators } from '../../src/modules/creators/tables.js'
import {
  acquireWorkbookLock,
  MAX_EXPORT_ROW_COUNT,
  serializeRows,
} from '../../src/modules/exports/snapshot.js'
import { postTransactions, type Posting } from '../../src/modules/wallet/ledger.js'
import { createTestAgency, LEVEL_1, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { downloadWorkbook, readSummary, readTable } from './support.js'

const server = useTestServer()
const month = '2026-12'
const recapPath = `/recaps/${month}/export`

async function createRecap(fields = {}, options = {}): Promise<TestAgency> {
  const agency = await createTestAgency(server, { levels: [LEVEL_1], balanceIdr: 1_000_000 })
  const { id } = await agency.createCreator({ handle: '007', bankLabel: 'BCA 4471', ...fields })
  await agency.seedRecap(month, [{ creatorId: id, diamonds: 12_000, liveMinutes: 1_500 }], options)
  return agency
}

describe('the recap workbook', () => {
  test('has every creator once, and the totals of the recap', async () => {
    const agency = await createTestAgency(server, { levels: [LEVEL_1] })
    const newCreators = Array.from({ length: 2_100 }, (_, index) => ({
      id: randomUUID(),
      agencyId: agency.id,
      handle: `creator${index}`,
      displayName: `Creator ${index}`,
      joinedAt: server.clock.now(),
    }))
    await server.context.db.insert(creators).values(newCreators)
    const figures = newCreators.map(({ id }, index) => ({
      creatorId: id,
      diamonds: (index % 7) * 3_333,
      liveMinutes: index,
    }))
    await agency.seedRecap(month, figures)

    const { totals } = (await agency.get(`/recaps/${month}`).expect(200)).body
    const workbook = await downloadWorkbook(agency.get(recapPath))
    const rows = readTable(workbook, 'Creators')
    const expected = {
      Diamonds: totals.diamonds,
      Royalty: totals.royaltyIdr,
      'Agency commission': totals.commissionIdr,
      Deductions: totals.deductionIdr,
    }
    expect(rows.pop()).toMatchObject({ ...expected, Bonus: totals.bonusIdr, Net: totals.netIdr })
    expect(rows.map((row) => row.Handle).sort()).toEqual(
      newCreators.map((row) => row.handle).sort(),
    )
    expect(readSummary(workbook)).toMatchObject({ ...expected, 'Net to creators': totals.netIdr })
    expect(readTable(workbook, 'Payouts').at(-1)).toMatchObject({ Net: totals.netIdr })
  })

  test('lists what is left to pay each creator', async () => {
    const workbook = await downloadWorkbook((await createRecap()).get(recapPath))
    expect(readTable(workbook, 'Payouts')[0]).toEqual({
      Creator: 'Dinda Ayu',
      Handle: '007',
      'Payout account': 'BCA 4471',
      Net: 920_000,
      'Bonus after deductions': 200_000,
      'Bonus paid': 0,
      'Bonus to pay': 200_000,
      'Available net, all months': 920_000,
    })
  })

  test('subtracts a paid bonus from what is left to pay', async () => {
    const agency = await createRecap()
    await agency.sendWithPin('post', `/bonus-payouts/${month}`, { totalIdr: 200_000 })
    expect(readTable(await downloadWorkbook(agency.get(recapPath)), 'Payouts')[0]).toMatchObject({
      'Bonus paid': 200_000,
      'Bonus to pay': 0,
      'Available net, all months': 720_000,
    })
  })

  test('labels a provisional month on every sheet and has nothing to pay', async () => {
    const agency = await createRecap({}, { isProvisional: true })
    const workbook = await downloadWorkbook(agency.get(recapPath))
    for (const sheet of Object.values(workbook.Sheets)) expect(sheet.A1.v).toContain('Provisional')
    expect(readTable(workbook, 'Payouts')[0]).toMatchObject({ 'Bonus to pay': 0 })
  })

  test.each(['=1+1', '@SUM(A1)', '-2+3', '<b>"A" & B</b>'])(
    'keeps the name %s as text',
    async (displayName) => {
      const workbook = await downloadWorkbook((await createRecap({ displayName })).get(recapPath))
      const cell = workbook.Sheets.Creators!.A5
      expect(cell).toMatchObject({ t: 's', v: displayName, z: '@' })
      expect(cell.f).toBeUndefined()
    },
  )

  test('is in the language of the request', async () => {
    const request = (await createRecap()).get(recapPath).set('Accept-Language', 'id')
    expect((await downloadWorkbook(request)).SheetNames).toEqual([
      'Ringkasan',
      'Kreator',
      'Pembayaran',
    ])
  })

  test("of another agency's month is not found", async () => {
    await createRecap()
    await (await createTestAgency(server)).get(recapPath).expect(404)
  })
})

describe('the wallet workbook', () => {
  async function createWallet(): Promise<TestAgency> {
    const agency = await createTestAgency(server)
    const postings: [string, Posting['type'], bigint][] = [
      ['2026-11-30T16:59:00Z', 'settlement', 500_000n],
      ['2026-11-30T17:00:00Z', 'settlement', 300_000n],
      ['2026-12-20T03:00:00Z', 'owner_payout', -100_000n],
      ['2026-12-31T17:00:00Z', 'settlement', 7n],
    ]
    for (const [time, type, amountIdr] of postings) {
      server.clock.set(time)
      await runInTransaction(server.context, (context) =>
        postTransactions(context, agency.id, [{ type, amountIdr, refId: randomUUID() }]),
      )
    }
    return agency
  }

  test("holds one month in the agency's time zone, with running balances", async () => {
    const workbook = await downloadWorkbook(
      (await createWallet()).get(`/wallet/export?month=${month}`),
    )
    expect(workbook.Sheets.Transactions!.A5.w).toBe('2026-12-01 00:00')
    expect(readTable(workbook, 'Transactions')).toMatchObject([
      { 'Money in': 300_000, Balance: 800_000 },
      { 'Money out': 100_000, Balance: 700_000 },
      { Date: 'Total', 'Money in': 300_000, 'Money out': 100_000 },
    ])
    expect(readSummary(workbook)).toMatchObject({
      'Opening balance': 500_000,
      'Closing balance': 700_000,
    })
  })

  test('closes at the balance without a month, and does not count a pending top-up', async () => {
    const agency = await createWallet()
    expect((await agency.sendWithPin('post', '/wallet/topup', { amountIdr: 250_000 })).status).toBe(
      200,
    )
    const { balanceIdr } = (await agency.get('/wallet').expect(200)).body
    const workbook = await downloadWorkbook(agency.get('/wallet/export'))
    expect(readSummary(workbook)['Closing balance']).toBe(balanceIdr)
    expect(readTable(workbook, 'Transactions').at(-1)).toMatchObject({ 'Not credited': 250_000 })
  })

  test("holds none of another agency's transactions", async () => {
    await createWallet()
    const workbook = await downloadWorkbook((await createTestAgency(server)).get('/wallet/export'))
    expect(readTable(workbook, 'Transactions')).toMatchObject([{ Date: 'Total', 'Money in': 0 }])
  })
})

describe('while a workbook of an agency is being read', () => {
  const runDuringRead = (agency: TestAgency, work: () => PromiseLike<unknown>) =>
    runInTransaction(server.context, async (context) => {
      await acquireWorkbookLock(context, agency.id)
      await work()
    })

  test.each([recapPath, '/wallet/export'])('its request for %s is refused', async (path) => {
    const agency = await createRecap()
    await runDuringRead(agency, () => agency.get(path).expect(503, /export_unavailable/))
  })

  test("another agency's workbook is served", async () => {
    const otherAgency = await createRecap()
    await runDuringRead(await createRecap(), () => otherAgency.get(recapPath).expect(200))
  })
})

test('an export past the row limit is refused, naming the limit', async () => {
  await expect(
    serializeRows(async () => ({ items: [], nextCursor: 'next' })),
  ).rejects.toMatchObject({
    code: 'export_too_large',
    details: { maxRowCount: MAX_EXPORT_ROW_COUNT },
  })
})
