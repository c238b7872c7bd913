import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import * as XLSX from 'xlsx'
import { MAX_FILE_BYTES } from '../../src/modules/reports/parser/limits.js'
import { reportFiles } from '../../src/modules/reports/tables.js'
import {
  confirmReport,
  createCsv,
  getProblemCodes,
  getRecapColumn,
  importReport,
  listItems,
  MONTH,
  previewReport,
  uploadReport,
} from '../support/report-client.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

type Expectation = { rows?: object[]; skippedRows?: Record<string, string> }

const readFixture = (name: string): Buffer =>
  readFileSync(new URL(`../fixtures/reports/${name}`, import.meta.url))

const expectations: Record<string, Expectation> = JSON.parse(
  readFixture('expected.json').toString(),
)

const PROBLEM_CODES: Record<string, string> = {
  'no handle and no id': 'no_identity',
  'identical repeat': 'identical_repeat',
  'conflicting repeat': 'conflicting_repeat',
  'more days than the month has': 'too_many_days',
}

test.each(Object.entries(expectations).filter(([, { rows }]) => rows))(
  '%s gives its expected recap and skipped rows',
  async (name, { rows = [], skippedRows = {} }) => {
    const agency = await createTestAgency(server)
    const report = await importReport(agency, readFixture(name))

    const recapRows = await listItems(agency, `/recaps/${MONTH}/creators`)
    expect(recapRows).toHaveLength(rows.length)
    expect(recapRows).toEqual(
      expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
    )
    const expectedCodes = Object.entries(skippedRows).map(([rowNumber, reason]) => [
      rowNumber,
      PROBLEM_CODES[reason] ?? reason,
    ])
    expect(await getProblemCodes(agency, report.id)).toEqual(Object.fromEntries(expectedCodes))
    expect(report.isProvisional).toBe(name === 'creator-data-partial.csv')
  },
)

test('creator-data-renamed.csv renames the creator of creator-data.xlsx', async () => {
  const agency = await createTestAgency(server)
  await importReport(agency, readFixture('creator-data.xlsx'))
  const creatorIds = await getRecapColumn(agency, 'creatorId')
  await importReport(agency, readFixture('creator-data-renamed.csv'))
  expect(await getRecapColumn(agency, 'creatorId')).toEqual({
    'dinda.official': creatorIds['dinda.ayu'],
  })
})

test.each([
  ['several months', readFixture('creator-data-three-months.csv'), 'report_several_months'],
  ['a rolling period', readFixture('manage-creators.csv'), 'report_rolling_period'],
  ['no content', Buffer.alloc(0), 'report_empty'],
  ['only a header', Buffer.from(createCsv()), 'report_empty'],
  ['a truncated workbook', readFixture('task.xlsx').subarray(0, 4000), 'report_corrupt'],
  ['too many bytes', Buffer.alloc(MAX_FILE_BYTES + 1, 'a'), 'file_too_large'],
])('a file with %s is refused and changes nothing', async (_description, content, code) => {
  const agency = await createTestAgency(server)
  await importReport(agency, createCsv('dinda,100,1,1'))
  const fileCount = await server.context.db.$count(reportFiles)

  const response = await uploadReport(agency, content)
  expect(response.clientError).toBe(true)
  expect(response.body).toMatchObject({ code, message: expect.any(String) })
  expect(await server.context.db.$count(reportFiles)).toBe(fileCount)
  expect(await getRecapColumn(agency, 'diamonds')).toEqual({ dinda: 100 })
})

test("the file's period preselects the month", async () => {
  server.clock.set('2027-03-10T05:00:00Z')
  const agency = await createTestAgency(server)
  const preview = await previewReport(agency, readFixture('task.xlsx'), null)
  expect(preview).toMatchObject({ month: MONTH, fileMonth: MONTH })
})

test("a month other than the file's is refused, naming both", async () => {
  const agency = await createTestAgency(server)
  const response = await uploadReport(agency, readFixture('task.xlsx'), '2026-11').expect(422)
  expect(response.body).toMatchObject({
    code: 'month_mismatch',
    fileMonth: MONTH,
    chosenMonth: '2026-11',
  })
  const { id } = await previewReport(agency, readFixture('task.xlsx'))
  await agency.patch(`/reports/${id}`, { month: '2026-11' }).expect(422)
})

test('a month without a diamond rate is refused', async () => {
  const agency = await createTestAgency(server)
  const response = await uploadReport(agency, createCsv('dinda,1,1,1'), '2019-12').expect(422)
  expect(response.body.code).toBe('rate_missing')
})

test('a file with no usable row cannot be confirmed', async () => {
  const agency = await createTestAgency(server)
  const { id } = await previewReport(agency, createCsv('unknown,100,1,1'))
  expect((await confirmReport(agency, id).expect(422)).body.code).toBe('no_usable_rows')
  expect(await listItems(agency, '/reports')).toEqual([])
})

test('the uploaded file can be downloaded again', async () => {
  const agency = await createTestAgency(server)
  const { id } = await importReport(agency, readFixture('task.xlsx'))
  const response = await agency.get(`/reports/${id}/file`).responseType('blob').expect(200)
  expect(response.body).toEqual(readFixture('task.xlsx'))
})

test.each(['en', 'id'])('the %s template imports once it is filled in', async (language) => {
  const agency = await createTestAgency(server)
  const response = await agency
    .get('/report-template')
    .set('Accept-Language', language)
    .responseType('blob')
  const workbook = XLSX.read(response.body)
  const [sheet] = Object.values(workbook.Sheets)
  XLSX.utils.sheet_add_aoa(sheet!, [['dinda', 12_000, 25.5, 12]], { origin: 'A2' })

  await importReport(agency, XLSX.write(workbook, { type: 'buffer' }))
  expect(await listItems(agency, `/recaps/${MONTH}/creators`)).toMatchObject([
    { handle: 'dinda', diamonds: 12_000, liveMinutes: 1530, validDays: 12 },
  ])
})

test.each([
  ['Creator%20data.csv', 'Creator data.csv'],
  ['100% final.csv', '100% final.csv'],
])('stores the file name %s as %s', async (sentName, expectedName) => {
  const agency = await createTestAgency(server)
  const content = Buffer.from('handle,diamonds,minutes\nnadia,1,1')
  const { body } = await agency.post('/reports').attach('file', content, sentName).expect(200)
  expect(body.fileName).toBe(expectedName)
})
