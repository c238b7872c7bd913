import { expect, test } from 'vitest'
import { saveBonusLevels } from '../../src/modules/bonus-levels/service.js'
import {
  confirmReport,
  createCsv,
  getProblemCodes,
  getRecapColumn,
  importReport,
  listItems,
  MONTH,
  previewReport,
} from '../support/report-client.js'
import { createTestAgency, LEVEL_1 } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

const UNKNOWN_HEADERS_CSV = 'Talent,Gifts,Time on air\ndinda,12000,1500'
const NO_COLUMNS = { validDays: null, externalId: null, displayName: null, period: null }
const MAPPING = {
  columns: { ...NO_COLUMNS, handle: 0, diamonds: 1, duration: 2 },
  durationUnit: 'minutes',
}

async function previewRowsWithProblems() {
  const agency = await createTestAgency(server)
  await agency.createCreator({ handle: 'dinda' })
  await agency.createCreator({ handle: 'raka' })
  const csv = createCsv('dinda,1,1,1', 'bayu,-5,1,1', 'raka,1,1,1', 'yoga,1,1,1')
  return { agency, id: (await previewReport(agency, csv)).id }
}

test('rows are paginated with problems first', async () => {
  const { agency, id } = await previewRowsWithProblems()
  const firstPage = (await agency.get(`/reports/${id}/rows?limit=3`)).body
  expect(firstPage.items).toMatchObject([
    { rowNumber: 3, problem: { code: 'negative', field: 'diamonds', cell: 'B3', text: '-5' } },
    { rowNumber: 5, problem: { code: 'unknown_creator' } },
    { rowNumber: 2, problem: null },
  ])
  const secondPage = await listItems(agency, `/reports/${id}/rows?cursor=${firstPage.nextCursor}`)
  expect(secondPage).toMatchObject([{ rowNumber: 4 }])
})

test('rows can be filtered to those that are ready', async () => {
  const { agency, id } = await previewRowsWithProblems()
  expect(await listItems(agency, `/reports/${id}/rows?filter=ready`)).toHaveLength(2)
})

test('changing the month applies its limits on days and hours', async () => {
  const agency = await createTestAgency(server)
  const { id } = await previewReport(agency, createCsv('dinda,1,1,31', 'raka,1,730,1'), null)
  await agency.post(`/reports/${id}/creators`, {}).expect(200)
  expect(await getProblemCodes(agency, id)).toEqual({})
  await agency.patch(`/reports/${id}`, { month: '2026-11' }).expect(200)
  expect(await getProblemCodes(agency, id)).toEqual({ 2: 'too_many_days', 3: 'too_many_hours' })
})

test('unknown headers lead to the mapping step, never to zeros', async () => {
  const agency = await createTestAgency(server)
  const preview = await previewReport(agency, UNKNOWN_HEADERS_CSV)
  expect(preview).toMatchObject({
    blocker: 'columns_missing',
    sampleValues: ['dinda', '12000', '1500'],
  })
  expect((await confirmReport(agency, preview.id).expect(422)).body.code).toBe('columns_missing')
})

test('a mapping is remembered for its agency and headers', async () => {
  const agency = await createTestAgency(server)
  const { id } = await previewReport(agency, UNKNOWN_HEADERS_CSV)
  await agency.patch(`/reports/${id}`, { mapping: MAPPING }).expect(200)

  await importReport(agency, UNKNOWN_HEADERS_CSV)
  expect(await getRecapColumn(agency, 'liveMinutes')).toEqual({ dinda: 1500 })
  const otherPreview = await previewReport(await createTestAgency(server), UNKNOWN_HEADERS_CSV)
  expect(otherPreview.blocker).toBe('columns_missing')
})

test.each([
  ['one column for two fields', 1, 422],
  ['a column that the file lacks', 9, 400],
])('a mapping with %s is refused', async (_description, duration, status) => {
  const agency = await createTestAgency(server)
  const { id } = await previewReport(agency, UNKNOWN_HEADERS_CSV)
  const mapping = { ...MAPPING, columns: { ...MAPPING.columns, duration } }
  await agency.patch(`/reports/${id}`, { mapping }).expect(status)
})

test('valid days are required only when a bonus level uses them', async () => {
  const agency = await createTestAgency(server, { levels: [LEVEL_1] })
  await agency.createCreator({ handle: 'dinda' })
  const withoutColumn = 'handle,diamonds,hours\ndinda,1,1'
  const withBlankCell = createCsv('dinda,1,1,')
  expect((await previewReport(agency, withoutColumn)).blocker).toBeNull()
  expect((await previewReport(agency, withBlankCell)).skippedRowCount).toBe(0)

  await saveBonusLevels(server.context, agency.id, [{ ...LEVEL_1, minValidDays: 7 }])
  expect((await previewReport(agency, withoutColumn)).missingFields).toEqual(['validDays'])
  expect((await previewReport(agency, withBlankCell)).skippedRowCount).toBe(1)
})

test('a confirmation with an outdated digest is refused and refreshes the preview', async () => {
  const agency = await createTestAgency(server)
  await agency.createCreator({ handle: 'dinda' })
  const { id, digest } = await previewReport(agency, createCsv('dinda,12000,25,12'))
  await saveBonusLevels(server.context, agency.id, [LEVEL_1])

  expect((await confirmReport(agency, id, { digest }).expect(409)).body.code).toBe(
    'preview_changed',
  )
  const refreshed = (await agency.get(`/reports/${id}`)).body
  expect(refreshed).toMatchObject({ status: 'previewed', totals: { bonusIdr: 200_000 } })
  await confirmReport(agency, id, { digest: refreshed.digest }).expect(200)
})

test('a confirmed report cannot be edited', async () => {
  const agency = await createTestAgency(server)
  const { id } = await importReport(agency, createCsv('dinda,1,1,1'))
  await agency.patch(`/reports/${id}`, { month: '2026-11' }).expect(409)
  await agency.post(`/reports/${id}/creators`, {}).expect(409)
})

test("another agency's report, month and creator are not found", async () => {
  const owner = await createTestAgency(server)
  const creator = await owner.createCreator({ handle: 'dinda' })
  const { id } = await importReport(owner, createCsv('dinda,1,1,1'))
  const other = await createTestAgency(server)
  const ownPreview = await previewReport(other, createCsv('dinda,1,1,1'))

  for (const suffix of ['', '/rows', '/changes', '/file']) {
    await other.get(`/reports/${id}${suffix}`).expect(404)
  }
  for (const suffix of ['/creators', '/confirm', '/restore']) {
    await other.post(`/reports/${id}${suffix}`, {}).expect(404)
  }
  await other.patch(`/reports/${id}`, { mapping: MAPPING }).expect(404)
  await other.patch(`/reports/${id}`, {}).expect(404)
  await other.put(`/reports/${id}/rows/2/link`, { creatorId: null }).expect(404)
  await other.put(`/reports/${ownPreview.id}/rows/2/link`, { creatorId: creator.id }).expect(404)
  await other.post(`/recaps/${MONTH}/recalculate`).expect(404)
  const mark = { isPaidExternally: true }
  expect((await other.sendWithPin('put', `/recaps/${MONTH}/paid-mark`, mark)).status).toBe(404)
  expect(await listItems(other, '/reports')).toEqual([])
})
