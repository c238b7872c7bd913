import { describe, expect, it } from 'vitest'
import { insightEntries } from '../../src/modules/insights/tables.js'
import { createTestAgency, LEVEL_1, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

async function createCreatorIds(agency: TestAgency, count: number): Promise<string[]> {
  const creators = await Promise.all(Array.from({ length: count }, () => agency.createCreator()))
  return creators.map(({ id }) => id)
}

async function listCreatorIds(agency: TestAgency, kind: string): Promise<string[]> {
  const { body } = await agency.get(`/insights/creators?kind=${kind}`).expect(200)
  return body.items.map((item: { creatorId: string }) => item.creatorId)
}

const createRows = (ids: string[], diamonds: number[]) =>
  diamonds.map((diamonds, index) => ({ creatorId: ids[index]!, diamonds, liveMinutes: 1200 }))

describe('insights', () => {
  it('are empty before the first import', async () => {
    const agency = await createTestAgency(server)
    expect((await agency.get('/insights')).body).toMatchObject({ month: null, counts: [] })
    expect(await listCreatorIds(agency, 'near_level')).toEqual([])
  })

  it('list the creators nearest to a level first, page by page', async () => {
    const agency = await createTestAgency(server, { levels: [LEVEL_1] })
    const ids = await createCreatorIds(agency, 4)
    await agency.seedRecap('2026-12', createRows(ids, [9100, 9900, 9500, 100]))

    const first = (await agency.get('/insights/creators?kind=near_level&limit=2')).body
    const second = (
      await agency.get(`/insights/creators?kind=near_level&cursor=${first.nextCursor}`)
    ).body

    expect([...first.items, ...second.items].map((item) => item.creatorId)).toEqual([
      ids[1],
      ids[2],
      ids[0],
    ])
    expect((await agency.get('/insights')).body.counts).toEqual([{ kind: 'near_level', count: 3 }])
  })

  it("measure the top five's share of the commission", async () => {
    const agency = await createTestAgency(server)
    const ids = await createCreatorIds(agency, 6)
    await agency.seedRecap('2026-12', createRows(ids, [50, 400, 200, 150, 100, 100]))

    expect((await agency.get('/insights')).body.topEarnerSharePct).toBe(95)
    expect((await agency.get(`/creators/${ids[1]}/insights`)).body.insights).toMatchObject([
      { month: '2026-12', insight: { kind: 'top_earner', sharePct: 40 } },
    ])
  })

  it('count a creator missing from the report as stopped, unless they left', async () => {
    const agency = await createTestAgency(server)
    const ids = await createCreatorIds(agency, 2)
    const former = await agency.createCreator({ status: 'left' })
    await agency.seedRecap('2026-11', createRows([...ids, former.id], [500, 500, 500]))
    await agency.seedRecap('2026-12', createRows(ids, [500]))

    expect(await listCreatorIds(agency, 'stopped')).toEqual([ids[1]])
  })

  it('follow a re-import that has the same time and the same totals', async () => {
    const agency = await createTestAgency(server, { levels: [LEVEL_1] })
    const ids = await createCreatorIds(agency, 2)
    await agency.seedRecap('2026-12', createRows(ids, [9500, 100]))
    expect(await listCreatorIds(agency, 'near_level')).toEqual([ids[0]])

    await agency.seedRecap('2026-12', createRows(ids, [100, 9500]))

    expect(await listCreatorIds(agency, 'near_level')).toEqual([ids[1]])
  })

  it('follow a later import of the month before', async () => {
    const agency = await createTestAgency(server)
    const ids = await createCreatorIds(agency, 1)
    await agency.seedRecap('2026-12', createRows(ids, [2000]))
    expect(await listCreatorIds(agency, 'declining')).toEqual([])

    await agency.seedRecap('2026-11', createRows(ids, [8000]))

    expect(await listCreatorIds(agency, 'declining')).toEqual(ids)
  })

  it('are built once per calculation, also under concurrent first reads', async () => {
    const agency = await createTestAgency(server, { levels: [LEVEL_1] })
    await agency.seedRecap('2026-12', createRows(await createCreatorIds(agency, 1), [9500]))
    await Promise.all(Array.from({ length: 5 }, () => agency.get('/insights').expect(200)))

    await server.context.db.delete(insightEntries)

    expect(await listCreatorIds(agency, 'near_level')).toEqual([])
  })

  it("show nothing of another agency's creators", async () => {
    const agency = await createTestAgency(server, { levels: [LEVEL_1] })
    const other = await createTestAgency(server)
    const ids = await createCreatorIds(agency, 1)
    await agency.seedRecap('2026-12', createRows(ids, [9500]))
    await other.seedRecap('2026-12', createRows(await createCreatorIds(other, 1), [1]))
    await agency.get('/insights').expect(200)

    expect(await listCreatorIds(other, 'near_level')).toEqual([])
    await other.get(`/creators/${ids[0]}/insights`).expect(404)
  })
})
