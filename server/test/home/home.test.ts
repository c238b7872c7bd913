import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { saveBonusLevels } from '../../src/modules/bonus-levels/service.js'
import { createTestAgency, LEVEL_1 } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

async function createAgencyWithMonths(months) {
  const agency = await createTestAgency(server)
  const creator = await agency.createCreator()
  for (const month of months) {
    await agency.seedRecap(month, [{ creatorId: creator.id, diamonds: 1000 }])
  }
  return agency
}

const getHome = async (agency) => (await agency.get('/home').expect(200)).body

test('a new agency has zeros and no month', async () => {
  expect(await getHome(await createTestAgency(server))).toMatchObject({
    balanceIdr: 0,
    month: null,
    months: [],
    creatorCount: 0,
  })
})

test('the latest imported month is shown with its commission', async () => {
  const home = await getHome(await createAgencyWithMonths(['2026-10', '2026-11']))
  expect(home).toMatchObject({
    month: '2026-11',
    months: [{ month: '2026-11', commissionIdr: 15_000 }, { month: '2026-10' }],
  })
})

test('the chart reaches back 12 months', async () => {
  const { months } = await getHome(await createAgencyWithMonths(['2025-12', '2026-01', '2026-12']))
  expect(months.map(({ month }) => month)).toEqual(['2026-12', '2026-01'])
})

test('the chart ends at the current month although a later one is imported', async () => {
  const { months } = await getHome(await createAgencyWithMonths(['2026-12', '2027-01', '2027-02']))
  expect(months.map(({ month }) => month)).toEqual(['2027-01', '2026-12'])
})

test.each([
  [undefined, false],
  [[], false],
  [[LEVEL_1], true],
])('with the levels %o, hasBonusLevels is %s', async (levels, expected) => {
  const agency = await createTestAgency(server)
  if (levels) await saveBonusLevels(server.context, agency.id, levels)
  expect((await getHome(agency)).hasBonusLevels).toBe(expected)
})

test('creators who have left are not counted', async () => {
  const agency = await createTestAgency(server)
  for (const status of ['active', 'inactive', 'left']) await agency.createCreator({ status })
  expect((await getHome(agency)).creatorCount).toBe(2)
})

test.each([
  ['2027-01-05T23:59:59+07:00', null],
  ['2027-01-06T00:00:00+07:00', '2026-12'],
])('at %s the missing report is %s', async (instant, expectedMonth) => {
  const agency = await createAgencyWithMonths(['2026-11'])
  server.clock.set(instant)
  expect((await getHome(agency)).missingReportMonth).toBe(expectedMonth)
})

test('a pending withdrawal counts for its own agency only', async () => {
  const [agency, otherAgency] = [await createTestAgency(server), await createTestAgency(server)]
  const creator = await agency.createCreator()
  await server.platform.put(`/platform/withdrawals/${randomUUID()}`, {
    creatorId: creator.id,
    amountIdr: 1000,
    bankLabel: 'BCA',
  })
  expect((await agency.get('/badges')).body).toMatchObject({
    pendingWithdrawalCount: 1,
    unreadNotificationCount: 1,
  })
  expect((await otherAgency.get('/badges')).body).toMatchObject({
    pendingWithdrawalCount: 0,
    unreadNotificationCount: 0,
  })
})
