import { expect, test } from 'vitest'
import { deleteAbandonedPreviewsJob } from '../../src/modules/reports/cleanup.js'
import {
  findMissingReportMonth,
  remindMissingReportsJob,
} from '../../src/modules/reports/reminder.js'
import { reportFiles } from '../../src/modules/reports/tables.js'
import {
  createCsv,
  importReport,
  listNotifications,
  MONTH,
  previewReport,
} from '../support/report-client.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

const CSV = createCsv('dinda,100,1,1')

test.each([
  ['2027-01-05T16:59:59Z', null],
  ['2027-01-05T17:00:00Z', MONTH],
])('at %s, the missing month in Jakarta is %s', (instant, expectedMonth) => {
  expect(findMissingReportMonth([], new Date(instant), 'Asia/Jakarta')).toBe(expectedMonth)
})

test('the reminder is sent once, and only to agencies without a full report', async () => {
  const [provisionalAgency, completeAgency] = [
    await createTestAgency(server),
    await createTestAgency(server),
  ]
  await provisionalAgency.seedRecap(MONTH, [], { isProvisional: true })
  await completeAgency.seedRecap(MONTH, [])
  await remindMissingReportsJob.run(server.context)
  await remindMissingReportsJob.run(server.context)

  expect(await listNotifications(server, provisionalAgency)).toMatchObject([
    { kind: 'report', targetRoute: '/import' },
  ])
  expect(await listNotifications(server, completeAgency)).toEqual([])
})

test('previews are removed a day after their last edit, with files that no version uses', async () => {
  const agency = await createTestAgency(server)
  const confirmed = await importReport(agency, CSV)
  const abandonedCopy = (await agency.post(`/recaps/${MONTH}/recalculate`)).body
  const abandonedUpload = await previewReport(agency, CSV)
  server.clock.set('2027-01-11T04:00:00Z')
  const recentUpload = await previewReport(agency, CSV)

  server.clock.set('2027-01-11T05:30:00Z')
  await deleteAbandonedPreviewsJob.run(server.context)
  for (const { id } of [abandonedCopy, abandonedUpload]) {
    await agency.get(`/reports/${id}`).expect(404)
  }
  for (const { id } of [confirmed, recentUpload]) {
    await agency.get(`/reports/${id}/file`).expect(200)
  }
  expect(await server.context.db.$count(reportFiles)).toBe(2)
})
