import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  confirmReport,
  createCsv,
  getRecapColumn,
  importReport,
  MONTH,
} from '../support/report-client.js'
import { createTestAgency, LEVEL_1, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

const REPORT = createCsv('dinda,45000,50,20', 'raka,12000,25,9', 'nadia,9000,30,12', 'yoga,100,1,1')
const DRAFT = [
  { level: 1, minDiamonds: 8000, minHours: 28, minValidDays: 0, bonusIdr: 150_000 },
  { level: 2, minDiamonds: 40_000, minHours: 40, minValidDays: 15, bonusIdr: 600_000 },
]

async function createImportedAgency(): Promise<TestAgency> {
  const agency = await createTestAgency(server, { levels: [LEVEL_1] })
  await importReport(agency, REPORT)
  return agency
}

async function simulateLevels(agency: TestAgency, levels: object[], month?: string) {
  return (await agency.post('/bonus-levels/simulation', { levels, month }).expect(200)).body
}

const getTotals = async (agency: TestAgency) => (await agency.get(`/recaps/${MONTH}`)).body.totals

describe('the level simulator', () => {
  it('compares the draft with the saved table', async () => {
    const { comparison } = await simulateLevels(await createImportedAgency(), DRAFT)

    expect(comparison).toMatchObject({
      gainingCreatorCount: 2,
      losingCreatorCount: 1,
      current: { costIdr: 400_000, levels: [{ level: 1, creatorCount: 2 }] },
      draft: { costIdr: 750_000, levels: [{ creatorCount: 1 }, { creatorCount: 1 }] },
    })
  })

  it('equals a real recalculation, cuts included, for any table', async () => {
    const agency = await createImportedAgency()
    const creatorId = (await getRecapColumn(agency, 'creatorId')).dinda
    const cut = { creatorId, month: MONTH, category: 'other', note: 'Late', deductionIdr: 180_000 }
    expect((await agency.sendWithPin('post', '/violations', cut)).status).toBe(200)
    const thresholds = fc.record({
      minDiamonds: fc.integer({ min: 0, max: 50_000 }),
      minHours: fc.integer({ min: 0, max: 55 }),
      minValidDays: fc.integer({ min: 0, max: 22 }),
      bonusIdr: fc.integer({ min: 0, max: 400_000 }),
    })

    await fc.assert(
      fc.asyncProperty(fc.array(thresholds, { maxLength: 4 }), async (rows) => {
        const levels = rows.map((row, index) => ({ ...row, level: index + 1 }))
        const { draft } = (await simulateLevels(agency, levels)).comparison
        await agency.sendWithPin('put', '/bonus-levels', { levels })
        const preview = await agency.post(`/recaps/${MONTH}/recalculate`).expect(200)
        await confirmReport(agency, preview.body.id).expect(200)

        const { bonusIdr, deductionIdr } = await getTotals(agency)
        const levelsReached = Object.values(await getRecapColumn(agency, 'levelReached'))
        expect(draft).toEqual({
          bonusIdr,
          deductionIdr,
          costIdr: bonusIdr - deductionIdr,
          levels: levels.map(({ level }) => ({
            level,
            creatorCount: levelsReached.filter((reached) => reached === level).length,
          })),
        })
      }),
      { numRuns: 10 },
    )
  })

  it('defaults to the latest full month', async () => {
    const agency = await createImportedAgency()
    await importReport(agency, REPORT, { month: '2027-01' })

    expect(await simulateLevels(agency, DRAFT)).toMatchObject({
      months: ['2027-01', MONTH],
      comparison: { month: MONTH },
    })
    expect((await simulateLevels(agency, DRAFT, '2027-01')).comparison.isProvisional).toBe(true)
  })

  it("finds no month of another agency's", async () => {
    await createImportedAgency()
    const other = await createTestAgency(server)

    expect(await simulateLevels(other, DRAFT)).toEqual({ months: [], comparison: null })
    await other.post('/bonus-levels/simulation', { levels: DRAFT, month: MONTH }).expect(404)
  })

  it('refuses a total above the amount limit', async () => {
    const agency = await createImportedAgency()
    const levels = [{ level: 1, minDiamonds: 0, minHours: 0, bonusIdr: 1e15 }]

    await agency.post('/bonus-levels/simulation', { levels }).expect(422)
  })
})

describe('saving levels', () => {
  it('changes no existing recap', async () => {
    const agency = await createImportedAgency()

    await agency.sendWithPin('put', '/bonus-levels', { levels: DRAFT })

    expect((await agency.get('/bonus-levels')).body.levels).toEqual(DRAFT)
    expect((await getTotals(agency)).bonusIdr).toBe(400_000)
  })
})
