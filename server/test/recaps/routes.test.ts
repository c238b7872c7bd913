import { beforeEach, describe, expect, it } from 'vitest'
import { saveBonusLevels } from '../../src/modules/bonus-levels/service.js'
import { listHandlePages } from '../support/list-handles.js'
import { createTestAgency, LEVEL_1, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const LEVEL_2 = {
  level: 2,
  minDiamonds: 50_000,
  minHours: 24,
  minValidDays: 15,
  bonusIdr: 750_000n,
}

const server = useTestServer()
let agency: TestAgency
let ids: Record<'dinda' | 'raka' | 'bayu', string>

beforeEach(async () => {
  agency = await createTestAgency(server, { levels: [LEVEL_1, LEVEL_2], hasPin: false })
  const createId = async (handle: string): Promise<string> =>
    (await agency.createCreator({ handle, displayName: handle })).id
  ids = {
    dinda: await createId('dinda'),
    raka: await createId('raka'),
    bayu: await createId('bayu'),
  }
  await agency.seedRecap('2026-12', [
    { creatorId: ids.dinda, diamonds: 12_000, liveMinutes: 1500, validDays: 10 },
    { creatorId: ids.raka, diamonds: 13_000, liveMinutes: 1199, validDays: 9 },
    { creatorId: ids.bayu, diamonds: 100, liveMinutes: 3000, validDays: 20 },
  ])
})

describe('GET /recaps', () => {
  it('lists months newest first, with the displayed one and what is withdrawable', async () => {
    await agency.seedRecap('2026-11', [], { isPaidExternally: true })
    await agency.seedRecap('2027-01', [], { isProvisional: true })
    expect((await agency.get('/recaps').expect(200)).body).toMatchObject({
      displayedMonth: '2027-01',
      items: [
        { month: '2027-01', isWithdrawable: false },
        { month: '2026-12', isWithdrawable: true },
        { month: '2026-11', isWithdrawable: false },
      ],
    })
  })
})

describe('GET /recaps/{month}', () => {
  it('returns the totals', async () => {
    expect((await agency.get('/recaps/2026-12').expect(200)).body.totals).toEqual({
      creatorCount: 3,
      diamonds: 25_100,
      liveMinutes: 5699,
      royaltyIdr: 1_882_500,
      commissionIdr: 376_500,
      bonusIdr: 200_000,
      deductionIdr: 0,
      netIdr: 1_706_000,
    })
  })

  it('answers 404 for a month without a report', async () => {
    await agency.get('/recaps/2026-11').expect(404)
    await agency.get('/recaps/2026-11/creators').expect(404)
  })

  it('answers 400 for a malformed month', async () => {
    await agency.get('/recaps/2026-13').expect(400)
  })
})

describe('GET /recaps/{month}/creators', () => {
  it("returns each creator's figures", async () => {
    expect((await agency.get('/recaps/2026-12/creators').expect(200)).body.items[0]).toMatchObject({
      creatorId: ids.dinda,
      handle: 'dinda',
      diamonds: 12_000,
      liveMinutes: 1500,
      validDays: 10,
      levelReached: 1,
      bonusIdr: 200_000,
      netIdr: 920_000,
    })
  })

  it.each([
    { query: {}, expected: ['dinda', 'raka', 'bayu'] },
    { query: { sort: 'diamonds' }, expected: ['raka', 'dinda', 'bayu'] },
    { query: { sort: 'hours' }, expected: ['bayu', 'dinda', 'raka'] },
    { query: { sort: 'name' }, expected: ['bayu', 'dinda', 'raka'] },
    { query: { search: 'RAK' }, expected: ['raka'] },
  ])('pages $query as $expected', async ({ query, expected }) => {
    const pages = await listHandlePages(agency, '/recaps/2026-12/creators', { ...query, limit: 1 })
    expect(pages.flat()).toEqual(expected)
  })
})

describe('GET /recaps/{month}/creators/{id}', () => {
  const getDetail = async (id: string): Promise<object> =>
    (await agency.get(`/recaps/2026-12/creators/${id}`).expect(200)).body

  it('states what the next level lacks', async () => {
    expect(await getDetail(ids.dinda)).toMatchObject({
      nextLevel: { level: 2, shortfall: { diamonds: 38_000, liveMinutes: 0, validDays: 5 } },
    })
    expect(await getDetail(ids.raka)).toMatchObject({
      levelReached: null,
      nextLevel: { level: 1, shortfall: { diamonds: 0, liveMinutes: 1, validDays: 0 } },
    })
  })

  it('has no next level at the top one', async () => {
    await agency.seedRecap('2026-12', [
      { creatorId: ids.dinda, diamonds: 50_000, liveMinutes: 1440, validDays: 15 },
    ])
    expect(await getDetail(ids.dinda)).toMatchObject({ levelReached: 2, nextLevel: null })
  })

  it('keeps the stored terms after the levels and the commission change', async () => {
    await saveBonusLevels(server.context, agency.id, [])
    await server.platform
      .put(`/platform/agencies/${agency.id}`, { name: 'Bintang Timur', commissionPct: 35.5 })
      .expect(200)
    expect(await getDetail(ids.dinda)).toMatchObject({
      terms: { rateIdr: 75, commissionPct: 20, levels: [{ level: 1 }, { level: 2 }] },
      nextLevel: { level: 2 },
    })
  })
})

it("hides another agency's months and rows", async () => {
  const otherAgency = await createTestAgency(server, { hasPin: false })
  await otherAgency
    .get('/recaps')
    .expect(200, { items: [], nextCursor: null, displayedMonth: null })
  await otherAgency.get('/recaps/2026-12').expect(404)
  await otherAgency.seedRecap('2026-12', [])
  await otherAgency.get('/recaps/2026-12/creators').expect(200, { items: [], nextCursor: null })
  await otherAgency.get(`/recaps/2026-12/creators/${ids.dinda}`).expect(404)
})
