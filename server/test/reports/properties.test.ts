import fc from 'fast-check'
import { expect, test } from 'vitest'
import { CHUNK_SIZE } from '../../src/lib/chunks.js'
import {
  confirmReport,
  createCsv,
  createCsvWithIds,
  importReport,
  listItems,
  MONTH,
  previewReport,
} from '../support/report-client.js'
import { createTestAgency, LEVEL_1, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

const OPTIONS = { seed: 20_270_110, numRuns: 15 }
const TIMEOUT_MS = 120_000
const TOTAL_FIELDS = ['diamonds', 'royaltyIdr', 'commissionIdr', 'bonusIdr', 'netIdr']

/** Includes repeats, negative values and figures past the month's limits, and one usable row. */
const csvArbitrary = fc
  .array(
    fc.tuple(
      fc.integer({ min: 0, max: 20 }).map((index) => `creator${index}`),
      fc.oneof(fc.integer({ min: -500, max: 20_000 }), fc.nat(4_000_000)),
      fc.nat(800),
      fc.nat(33),
    ),
    { maxLength: 15, size: 'max' },
  )
  .map((rows) => createCsv('usable,7,1,1', ...rows.map((row) => row.join(','))))

const createAgency = (): Promise<TestAgency> =>
  createTestAgency(server, { levels: [LEVEL_1], commissionPct: 29.37, hasPin: false })

async function readRecap(agency: TestAgency, month = MONTH) {
  const { totals } = (await agency.get(`/recaps/${month}`).expect(200)).body
  return { totals, rows: await listItems(agency, `/recaps/${month}/creators`) }
}

test("a recap's totals equal the sums of its rows", { timeout: TIMEOUT_MS }, async () => {
  const agency = await createAgency()
  const property = fc.asyncProperty(csvArbitrary, async (csv) => {
    await importReport(agency, csv)
    const { totals, rows } = await readRecap(agency)
    for (const field of TOTAL_FIELDS) {
      expect(
        rows.reduce((sum, row) => sum + row[field], 0),
        field,
      ).toBe(totals[field])
    }
  })
  await fc.assert(property, OPTIONS)
})

test('importing A and then B equals importing only B', { timeout: TIMEOUT_MS }, async () => {
  const readFigures = async (agency: TestAgency) => {
    const { totals, rows } = await readRecap(agency)
    return { totals, rows: new Set(rows.map(({ creatorId, ...figures }) => figures)) }
  }
  const replacingAgency = await createAgency()
  const property = fc.asyncProperty(csvArbitrary, csvArbitrary, async (firstCsv, secondCsv) => {
    await importReport(replacingAgency, firstCsv)
    await importReport(replacingAgency, secondCsv)
    const newAgency = await createAgency()
    await importReport(newAgency, secondCsv)
    expect(await readFigures(replacingAgency)).toEqual(await readFigures(newAgency))
  })
  await fc.assert(property, OPTIONS)
})

test('the confirmed result equals the preview', { timeout: TIMEOUT_MS }, async () => {
  const agency = await createAgency()
  const property = fc.asyncProperty(csvArbitrary, async (csv) => {
    const { id } = await previewReport(agency, csv)
    const preview = (await agency.post(`/reports/${id}/creators`, {})).body
    const readyRows = await listItems(agency, `/reports/${id}/rows?filter=ready`)
    await confirmReport(agency, id, { digest: preview.digest }).expect(200)

    const { totals, rows } = await readRecap(agency)
    for (const field of TOTAL_FIELDS) expect(totals[field], field).toBe(preview.totals[field])
    const toFigures = (items: typeof rows) =>
      new Set(items.map((row) => [row.handle, row.diamonds, row.liveMinutes, row.validDays]))
    expect(toFigures(rows)).toEqual(toFigures(readyRows))
  })
  await fc.assert(property, OPTIONS)
})

test('handles can rotate across a report of several chunks', { timeout: TIMEOUT_MS }, async () => {
  const agency = await createAgency()
  const rowCount = CHUNK_SIZE * 2 + 1
  const createRotatedCsv = (offset: number): string =>
    createCsvWithIds(
      ...Array.from({ length: rowCount }, (_, index) =>
        [
          `7${String(index).padStart(17, '0')}1`,
          `creator${(index + offset) % rowCount}`,
          index,
          1,
        ].join(','),
      ),
    )
  await importReport(agency, createRotatedCsv(0))
  const { replacement } = await importReport(agency, createRotatedCsv(1))

  const { totals, rows } = await readRecap(agency)
  expect(totals.diamonds).toBe((rowCount * (rowCount - 1)) / 2)
  expect(rows[0]).toMatchObject({ handle: 'creator0', diamonds: rowCount - 1 })
  expect(replacement).toMatchObject({ changedCount: 0, addedCount: 0, droppedCount: 0 })
})
