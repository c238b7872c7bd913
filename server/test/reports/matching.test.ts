import { expect, test } from 'vitest'
import {
  confirmReport,
  createCsv,
  createCsvWithIds,
  getProblemCodes,
  getRecapColumn,
  importReport,
  listItems,
  previewReport,
} from '../support/report-client.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

const [ID_1, ID_2, ID_3] = ['7000000000000000001', '7000000000000000002', '7000000000000000003']

async function createAgencyWithIds() {
  const agency = await createTestAgency(server)
  const dinda = await agency.createCreator({ handle: 'dinda', externalId: ID_1 })
  const raka = await agency.createCreator({ handle: 'raka', externalId: ID_2 })
  return { agency, dinda, raka }
}

test('an unknown handle is skipped and its diamonds are stated', async () => {
  const { agency } = await createAgencyWithIds()
  const preview = await previewReport(agency, createCsv('@Dinda,100,1,1', 'unknown,70,1,1'))
  expect(preview).toMatchObject({ skippedRowCount: 1, skippedDiamonds: 70, unknownCreatorCount: 1 })
  await confirmReport(agency, preview.id).expect(200)
  expect(await getRecapColumn(agency, 'diamonds')).toEqual({ dinda: 100 })
})

test('a creator who has left keeps the earnings of the month', async () => {
  const agency = await createTestAgency(server)
  await agency.createCreator({ handle: 'dinda', status: 'left' })
  await importReport(agency, createCsv('dinda,100,1,1'))
  expect(await getRecapColumn(agency, 'netIdr')).toEqual({ dinda: 6000 })
})

test('a creator matched by handle is matched by id from then on', async () => {
  const agency = await createTestAgency(server)
  const { id } = await agency.createCreator({ handle: 'dinda' })
  await importReport(agency, createCsvWithIds(`${ID_1},dinda,100,1`))
  await importReport(agency, createCsvWithIds(`${ID_1},dinda.new,100,1`))
  expect(await getRecapColumn(agency, 'creatorId')).toEqual({ 'dinda.new': id })
})

test('a former handle still matches', async () => {
  const { agency } = await createAgencyWithIds()
  await importReport(agency, createCsvWithIds(`${ID_1},dinda.new,100,1`))
  await importReport(agency, createCsv('dinda,200,1,1'))
  expect(await getRecapColumn(agency, 'diamonds')).toEqual({ 'dinda.new': 200 })
})

test('a preview renames nobody', async () => {
  const { agency, dinda } = await createAgencyWithIds()
  await previewReport(agency, createCsvWithIds(`${ID_1},dinda.new,100,1`))
  expect((await agency.get(`/creators/${dinda.id}`)).body.handle).toBe('dinda')
})

test('two creators can swap handles', async () => {
  const { agency, dinda, raka } = await createAgencyWithIds()
  await importReport(agency, createCsvWithIds(`${ID_1},raka,100,1`, `${ID_2},dinda,200,1`))
  expect(await getRecapColumn(agency, 'creatorId')).toEqual({ raka: dinda.id, dinda: raka.id })
})

test('a chain of renames that ends at a taken handle keeps every handle', async () => {
  const { agency } = await createAgencyWithIds()
  await agency.createCreator({ handle: 'melati' })
  await importReport(agency, createCsvWithIds(`${ID_1},raka,100,1`, `${ID_2},melati,200,1`))
  expect(await getRecapColumn(agency, 'diamonds')).toEqual({ dinda: 100, raka: 200 })
})

test('a report of an earlier month does not bring back an old handle', async () => {
  const { agency } = await createAgencyWithIds()
  await importReport(agency, createCsvWithIds(`${ID_1},dinda,100,1`))
  await importReport(agency, createCsvWithIds(`${ID_1},dinda.old,50,1`), { month: '2026-06' })
  expect(await getRecapColumn(agency, 'diamonds', '2026-06')).toEqual({ dinda: 50 })
})

test('a handle whose creator has another id is flagged and not added', async () => {
  const { agency } = await createAgencyWithIds()
  const csv = createCsvWithIds(`${ID_3},dinda,100,1`, `${ID_2},raka,200,1`)
  const { id } = await importReport(agency, csv)
  expect(await getProblemCodes(agency, id)).toEqual({ 2: 'id_conflict' })
  expect(await getRecapColumn(agency, 'diamonds')).toEqual({ raka: 200 })
})

test('a former handle with another id is added as a new creator', async () => {
  const { agency } = await createAgencyWithIds()
  await importReport(agency, createCsvWithIds(`${ID_1},dinda.new,100,1`))
  await importReport(agency, createCsvWithIds(`${ID_1},dinda.new,100,1`, `${ID_3},dinda,5,1`))
  expect(await getRecapColumn(agency, 'diamonds')).toEqual({ 'dinda.new': 100, dinda: 5 })
})

test('one creator under two handles with different values is flagged twice', async () => {
  const { agency } = await createAgencyWithIds()
  const { id } = await previewReport(agency, createCsvWithIds(`${ID_1},other,1,1`, ',dinda,2,1'))
  expect(await listItems(agency, `/reports/${id}/rows`)).toMatchObject([
    { problem: { code: 'conflicting_repeat', cell: 'B2', relatedRowNumber: 3 } },
    { problem: { code: 'conflicting_repeat', cell: 'B3', relatedRowNumber: 2 } },
  ])
})

test('adding one row leaves the other unknown handles flagged', async () => {
  const agency = await createTestAgency(server)
  const { id } = await previewReport(agency, createCsv('dinda,1,1,1', 'raka,2,1,1'))
  await agency.post(`/reports/${id}/creators`, { rowNumber: 3 }).expect(200)
  expect(await getProblemCodes(agency, id)).toEqual({ 2: 'unknown_creator' })
})

test('concurrent additions announce each creator once', async () => {
  const agency = await createTestAgency(server)
  const handles = Array.from({ length: 300 }, (_, index) => `creator${index}`)
  const { id } = await previewReport(agency, createCsv(...handles.map((name) => `${name},1,1,1`)))
  await Promise.all([1, 2, 3].map(() => agency.post(`/reports/${id}/creators`, {}).expect(200)))
  await server.runJobs()

  const announcedHandles = server.simulator.webhooks
    .filter(({ type, data }) => type === 'creator.added' && data.agencyId === agency.id)
    .flatMap(({ data }) => (data.creators as { handle: string }[]).map(({ handle }) => handle))
  expect(announcedHandles.sort()).toEqual(handles.sort())
})

test('a linked handle is remembered once the report is confirmed', async () => {
  const { agency, dinda } = await createAgencyWithIds()
  const { id } = await previewReport(agency, createCsv('typo,100,1,1', 'typo,100,1,1'))
  await agency.put(`/reports/${id}/rows/2/link`, { creatorId: dinda.id }).expect(200)
  expect(await getProblemCodes(agency, id)).toEqual({ 3: 'identical_repeat' })
  await confirmReport(agency, id).expect(200)

  await importReport(agency, createCsv('typo,200,1,1'))
  expect(await getRecapColumn(agency, 'diamonds')).toEqual({ dinda: 200 })
})

test('a link can be removed before the confirmation', async () => {
  const { agency, dinda } = await createAgencyWithIds()
  const { id } = await previewReport(agency, createCsv('typo,100,1,1'))
  await agency.put(`/reports/${id}/rows/2/link`, { creatorId: dinda.id }).expect(200)
  await agency.put(`/reports/${id}/rows/2/link`, { creatorId: null }).expect(200)
  expect(await getProblemCodes(agency, id)).toEqual({ 2: 'unknown_creator' })
})

test('a row cannot be linked to a creator who has another row', async () => {
  const { agency, dinda } = await createAgencyWithIds()
  const { id } = await previewReport(agency, createCsv('typo,100,1,1', 'dinda,5,1,1'))
  const response = await agency.put(`/reports/${id}/rows/2/link`, { creatorId: dinda.id })
  expect(response.body).toMatchObject({ code: 'creator_already_in_report', rowNumber: 3 })
})
