import fc from 'fast-check'
import { beforeEach, expect, it } from 'vitest'
import { listHandlePages } from '../support/list-handles.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()
let agency: TestAgency

beforeEach(async () => {
  agency = await createTestAgency(server, { hasPin: false })
})

async function listHandles(query: object = {}): Promise<string[]> {
  return (await listHandlePages(agency, '/creators', query)).flat()
}

it('shows the diamonds of the current month if it has a report, else of the latest', async () => {
  const { id: creatorId } = await agency.createCreator()
  const getDiamonds = async (): Promise<number> =>
    (await agency.get('/creators')).body.items[0].diamonds
  expect(await getDiamonds()).toBeNull()
  await agency.seedRecap('2026-11', [{ creatorId, diamonds: 11 }])
  await agency.seedRecap('2026-10', [{ creatorId, diamonds: 10 }])
  expect(await getDiamonds()).toBe(11)
  await agency.seedRecap('2027-01', [{ creatorId, diamonds: 1 }], { isProvisional: true })
  await agency.seedRecap('2027-02', [{ creatorId, diamonds: 2 }], { isProvisional: true })
  expect(await getDiamonds()).toBe(1)
  expect((await agency.get('/roster')).body).toMatchObject({
    month: '2027-01',
    isProvisional: true,
  })
})

it('lists everyone once, by diamonds and then those without a row, at any page size', async () => {
  const handles = ['a', 'b', 'c', 'd', 'e', 'f']
  const creators = await Promise.all(
    handles.map((handle) => agency.createCreator({ handle, displayName: handle })),
  )
  const diamondCounts = fc.array(fc.option(fc.nat(2), { freq: 3 }), {
    minLength: handles.length,
    maxLength: handles.length,
  })
  const property = fc.asyncProperty(
    diamondCounts,
    fc.integer({ min: 1, max: 7 }),
    async (counts, limit) => {
      const rows = creators.flatMap(({ id, handle }, index) => {
        const diamonds = counts[index]
        return typeof diamonds === 'number' ? [{ creatorId: id, handle, diamonds }] : []
      })
      await agency.seedRecap('2026-12', rows)
      const reported = rows
        .toSorted(
          (first, second) =>
            second.diamonds - first.diamonds || (second.creatorId > first.creatorId ? 1 : -1),
        )
        .map((row) => row.handle)
      const pages = await listHandlePages(agency, '/creators', { limit })
      expect(pages.flat()).toEqual([
        ...reported,
        ...handles.filter((handle) => !reported.includes(handle)),
      ])
      expect(pages).toHaveLength(Math.ceil(handles.length / limit))
    },
  )
  await fc.assert(property, { seed: 2027, numRuns: 30 })
})

it('sorts by name whatever its case', async () => {
  for (const displayName of ['bayu', 'Citra', 'Ayu']) {
    await agency.createCreator({ handle: displayName.toLowerCase(), displayName })
  }
  expect(await listHandles({ sort: 'name', limit: 1 })).toEqual(['ayu', 'bayu', 'citra'])
})

it('pages past the longest name', async () => {
  await agency.createCreator({ displayName: '星'.repeat(100) })
  await agency.createCreator({ displayName: '星'.repeat(100) })
  expect(await listHandles({ sort: 'name', limit: 1 })).toHaveLength(2)
})

it.each([
  { search: 'AYU', expected: ['dinda.live'] },
  { search: '@Raka', expected: ['raka_p'] },
  { search: 'a_p', expected: ['raka_p'] },
  { search: 'ay', expected: ['dinda.live'] },
  { search: 'yu', expected: [] },
  { search: 'd_n', expected: [] },
  { search: '%', expected: [] },
  { search: '', expected: ['dinda.live', 'raka_p'] },
])('finds $expected for the search $search', async ({ search, expected }) => {
  await agency.createCreator({ handle: 'dinda.live', displayName: 'Dinda Ayu' })
  await agency.createCreator({ handle: 'raka_p', displayName: 'Pratama' })
  expect(await listHandles({ search })).toEqual(expected)
})

it('filters by status, with and without a row', async () => {
  const reported = await agency.createCreator({ handle: 'reported', status: 'inactive' })
  const active = await agency.createCreator({ handle: 'active' })
  await agency.createCreator({ handle: 'unreported', status: 'inactive' })
  await agency.seedRecap('2026-12', [{ creatorId: reported.id }, { creatorId: active.id }])
  expect(await listHandles({ status: 'inactive' })).toEqual(['reported', 'unreported'])
})

it.each(['garbage', 'unreported.garbage'])('refuses the cursor %s', async (cursor) => {
  await agency.get('/creators').query({ cursor }).expect(400)
})
