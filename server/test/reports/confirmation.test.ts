import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { saveBonusLevels } from '../../src/modules/bonus-levels/service.js'
import { getRecap } from '../../src/modules/recaps/store.js'
import { violations } from '../../src/modules/violations/tables.js'
import { getAvailableNet } from '../../src/modules/withdrawals/available-net.js'
import {
  confirmReport,
  createCsv,
  getRecapColumn,
  importReport,
  listItems,
  listNotifications,
  MONTH,
  previewReport,
} from '../support/report-client.js'
import { createTestAgency, LEVEL_1, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

/** Reaches `LEVEL_1`, for a net of Rp 920.000. */
const LEVEL_1_CSV = createCsv('dinda,12000,25,12')
const PARTIAL_CSV = 'Data period,handle,diamonds,hours\n2026-12-01 ~ 2026-12-11,dinda,100,1'

async function createAgencyWithCreator() {
  const agency = await createTestAgency(server, { levels: [LEVEL_1], balanceIdr: 10_000_000 })
  const { id: creatorId } = await agency.createCreator({ handle: 'dinda' })
  return { agency, creatorId }
}

async function payCreator(agency: TestAgency, creatorId: string, amountIdr: number): Promise<void> {
  const id = randomUUID()
  await server.platform
    .put(`/platform/withdrawals/${id}`, { creatorId, amountIdr, bankLabel: 'BCA' })
    .expect(200)
  expect((await agency.sendWithPin('post', `/withdrawals/${id}/approve`)).status).toBe(200)
}

async function doubleBonus(agency: TestAgency): Promise<void> {
  await saveBonusLevels(server.context, agency.id, [{ ...LEVEL_1, bonusIdr: 400_000n }])
}

async function previewRecalculation(agency: TestAgency, month = MONTH) {
  return (await agency.post(`/recaps/${month}/recalculate`).expect(200)).body
}

test('concurrent confirmations of one preview import, audit and notify once', async () => {
  const { agency } = await createAgencyWithCreator()
  const { id } = await previewReport(agency, LEVEL_1_CSV)
  const confirm = () => confirmReport(agency, id, { replaceExisting: false }).expect(200)
  await Promise.all(Array.from({ length: 8 }, confirm))

  expect(await listItems(agency, '/reports')).toMatchObject([{ id, version: 1, isCurrent: true }])
  const entries = await listItems(agency, '/audit-entries')
  expect(entries.filter(({ action }) => action === 'report_imported')).toMatchObject([
    { subject: 'report.csv', month: MONTH, amountIdr: 920_000 },
  ])
  expect(await listNotifications(server, agency)).toMatchObject([
    { kind: 'report', targetRoute: `/recap/${MONTH}` },
  ])
})

test('of concurrent first imports of a month, one succeeds and the others are 409', async () => {
  const { agency } = await createAgencyWithCreator()
  const previews = await Promise.all([1, 2, 3, 4].map(() => previewReport(agency, LEVEL_1_CSV)))
  const responses = await Promise.all(
    previews.map(({ id }) => confirmReport(agency, id, { replaceExisting: false })),
  )
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409])
})

test('repeating an old confirmation does not undo a later import', async () => {
  const { agency } = await createAgencyWithCreator()
  const { id } = await importReport(agency, LEVEL_1_CSV)
  await importReport(agency, createCsv('dinda,5,1,1'))
  await confirmReport(agency, id).expect(200)
  expect(await getRecapColumn(agency, 'diamonds')).toEqual({ dinda: 5 })
})

test('a re-import lists overpaid creators, then those who drop out, then other changes', async () => {
  const { agency, creatorId } = await createAgencyWithCreator()
  await importReport(agency, createCsv('dinda,100,1,1', 'raka,1,1,1', 'yoga,5,1,1', 'bayu,5,1,1'))
  await payCreator(agency, creatorId, 5000)
  await agency.createCreator({ handle: 'sekar' })

  const csv = createCsv('dinda,50,1,1', 'yoga,900,1,1', 'bayu,5,1,1', 'sekar,2,1,1')
  const { id, replacement } = await previewReport(agency, csv)
  expect(replacement).toMatchObject({
    overpaidCount: 1,
    droppedCount: 1,
    changedCount: 2,
    addedCount: 1,
  })
  expect(await listItems(agency, `/reports/${id}/changes`)).toMatchObject([
    { handle: 'dinda', previousNetIdr: 6000, netIdr: 3000, overpaidIdr: 2000 },
    { handle: 'raka', previousNetIdr: 60, netIdr: null, overpaidIdr: 0 },
    { handle: 'yoga', previousNetIdr: 300, netIdr: 54_000 },
    { handle: 'sekar', previousNetIdr: null, netIdr: 120 },
  ])
  await confirmReport(agency, id).expect(200)
  expect(await getAvailableNet(server.context, creatorId)).toBe(-2000n)
})

test('a payment that makes a creator overpaid after the preview stops its confirmation', async () => {
  const { agency, creatorId } = await createAgencyWithCreator()
  await importReport(agency, createCsv('dinda,100,1,1'))
  const { id, digest } = await previewReport(agency, createCsv('dinda,50,1,1'))
  await payCreator(agency, creatorId, 5000)
  await confirmReport(agency, id, { digest }).expect(409)
  expect(await listItems(agency, `/reports/${id}/changes`)).toMatchObject([{ overpaidIdr: 2000 }])
})

test('a re-import keeps recorded deductions, capped by the new bonus', async () => {
  const { agency, creatorId } = await createAgencyWithCreator()
  await server.context.db.insert(violations).values({
    agencyId: agency.id,
    creatorId,
    month: MONTH,
    category: 'schedule',
    note: 'Missed two shows',
    deductionIdr: 50_000n,
    createdAt: server.clock.now(),
  })
  expect((await importReport(agency, LEVEL_1_CSV)).totals.deductionIdr).toBe(50_000)
  expect((await importReport(agency, createCsv('dinda,5,1,1'))).totals.deductionIdr).toBe(0)
})

test("a report uploaded before its month ends in the agency's time zone stays provisional", async () => {
  server.clock.set('2026-12-31T16:59:00Z')
  const { agency, creatorId } = await createAgencyWithCreator()
  const { id } = await previewReport(agency, LEVEL_1_CSV)
  server.clock.set('2026-12-31T17:00:00Z')
  await confirmReport(agency, id).expect(200)
  expect(await getAvailableNet(server.context, creatorId)).toBe(0n)
  expect((await previewRecalculation(agency)).isProvisional).toBe(true)

  await importReport(agency, LEVEL_1_CSV)
  expect(await getAvailableNet(server.context, creatorId)).toBe(920_000n)
})

test('a provisional report never replaces a full one, also not by a restore', async () => {
  const { agency } = await createAgencyWithCreator()
  const partial = await importReport(agency, PARTIAL_CSV)
  await importReport(agency, LEVEL_1_CSV)
  const restore = (await agency.post(`/reports/${partial.id}/restore`)).body
  for (const { id } of [restore, await previewReport(agency, PARTIAL_CSV)]) {
    expect((await confirmReport(agency, id).expect(409)).body.code).toBe('full_report_exists')
  }
  expect(await listItems(agency, '/reports')).toMatchObject([{}, { canRestore: false }])
})

test.each([
  ['2026-11', true],
  ['2026-12', false],
])('by default, %s has isPaidExternally %s in January', async (month, expected) => {
  const { agency } = await createAgencyWithCreator()
  const { id } = await previewReport(agency, LEVEL_1_CSV, month)
  await agency.post(`/reports/${id}/confirm`, {}).expect(200)
  expect((await getRecap(server.context, agency.id, month)).isPaidExternally).toBe(expected)
})

test('a re-import keeps the paid mark', async () => {
  const { agency, creatorId } = await createAgencyWithCreator()
  await importReport(agency, LEVEL_1_CSV, { isPaidExternally: true })
  await importReport(agency, LEVEL_1_CSV, { isPaidExternally: false })
  expect(await getAvailableNet(server.context, creatorId)).toBe(0n)
})

test('removing the paid mark needs the PIN', async () => {
  const { agency } = await createAgencyWithCreator()
  await importReport(agency, LEVEL_1_CSV, { isPaidExternally: true })
  const response = await agency.put(`/recaps/${MONTH}/paid-mark`, { isPaidExternally: false })
  expect(response.body.code).toBe('pin_required')
})

test('removing the paid mark makes the month withdrawable, and is audited', async () => {
  const { agency, creatorId } = await createAgencyWithCreator()
  await importReport(agency, LEVEL_1_CSV, { isPaidExternally: true })
  await agency.sendWithPin('put', `/recaps/${MONTH}/paid-mark`, { isPaidExternally: false })
  expect(await getAvailableNet(server.context, creatorId)).toBe(920_000n)
  expect((await listItems(agency, '/audit-entries'))[0].action).toBe('month_marked_unpaid')
})

test('a recalculation uses the current terms while nothing of the month is paid', async () => {
  const { agency } = await createAgencyWithCreator()
  await importReport(agency, LEVEL_1_CSV)
  await doubleBonus(agency)
  await confirmReport(agency, (await previewRecalculation(agency)).id).expect(200)
  expect(await getRecapColumn(agency, 'bonusIdr')).toEqual({ dinda: 400_000 })
  expect((await listItems(agency, '/audit-entries'))[0].action).toBe('report_recalculated')
})

test('a paid month keeps its stored terms unless the owner chooses the current ones', async () => {
  const { agency, creatorId } = await createAgencyWithCreator()
  await importReport(agency, LEVEL_1_CSV)
  await payCreator(agency, creatorId, 1)
  await doubleBonus(agency)
  const { id, totals } = await previewReport(agency, LEVEL_1_CSV)
  expect(totals.bonusIdr).toBe(200_000)

  await agency.patch(`/reports/${id}`, { termsSource: 'current' }).expect(200)
  expect((await confirmReport(agency, id)).body.totals.bonusIdr).toBe(400_000)
})

test('a withdrawal counts as paying a month only once older months are settled', async () => {
  const { agency, creatorId } = await createAgencyWithCreator()
  await importReport(agency, LEVEL_1_CSV, { month: '2026-11' })
  await importReport(agency, LEVEL_1_CSV)
  await doubleBonus(agency)
  await payCreator(agency, creatorId, 920_000)
  expect((await previewRecalculation(agency, '2026-11')).termsChoice.source).toBe('stored')
  expect((await previewRecalculation(agency)).termsChoice.source).toBe('current')
  await payCreator(agency, creatorId, 1)
  expect((await previewRecalculation(agency)).termsChoice.source).toBe('stored')
})

test('restoring a version brings back its figures as a new version', async () => {
  const { agency } = await createAgencyWithCreator()
  const first = await importReport(agency, LEVEL_1_CSV)
  await importReport(agency, createCsv('raka,5,1,1'))
  const { id } = (await agency.post(`/reports/${first.id}/restore`).expect(200)).body
  await confirmReport(agency, id).expect(200)

  expect(await getRecapColumn(agency, 'netIdr')).toEqual({ dinda: 920_000 })
  expect(await listItems(agency, '/reports')).toMatchObject([
    { version: 3, origin: 'restore', isCurrent: true, canRestore: false },
    { version: 2, isCurrent: false, canRestore: true },
    { version: 1, isCurrent: false, canRestore: true },
  ])
})

test('a recalculation pays the same creator after their handle has passed to another', async () => {
  const { agency, creatorId } = await createAgencyWithCreator()
  await importReport(agency, LEVEL_1_CSV)
  const fields = { agencyId: agency.id, displayName: 'Dinda' }
  await server.platform.put(`/platform/creators/${creatorId}`, { ...fields, handle: 'dinda.new' })
  await agency.createCreator({ handle: 'dinda' })
  await confirmReport(agency, (await previewRecalculation(agency)).id).expect(200)
  expect(await getRecapColumn(agency, 'creatorId')).toEqual({ 'dinda.new': creatorId })
})
