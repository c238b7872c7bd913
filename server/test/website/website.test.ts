import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'
import { rateLimits } from '../../src/http/tables.js'
import { saveBonusLevels } from '../../src/modules/bonus-levels/service.js'
import { events } from '../../src/modules/events/tables.js'
import { notifications } from '../../src/modules/notifications/tables.js'
import { applicationInput } from '../../src/modules/website/schemas.js'
import { createTestAgency, LEVEL_1, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const APPLICATION = { name: 'Sari Dewi', handle: '@Sari.D', phone: '0812-3456-7890', message: '' }
const MARKUP = '"></textarea><b>bold</b>'
const FULL_SETTINGS = { introduction: '', showsBonusLevels: true, showsEvents: true }

const server = useTestServer()
let agency: TestAgency
let path: string
let referralCode: string

beforeEach(async () => {
  await server.context.db.delete(rateLimits)
  agency = await createTestAgency(server, { levels: [LEVEL_1] })
  const { body } = await agency.get('/website').expect(200)
  path = new URL(body.websiteUrl).pathname
  referralCode = body.referralCode
})

const getHtml = async (query = '') => (await server.anonymous.get(path + query).expect(200)).text
const sendApplication = (fields: object = {}, query = '') =>
  server.anonymous
    .post(path + query)
    .type('form')
    .send({ ...APPLICATION, ...fields })
const listApplications = async () => (await agency.get('/applications').expect(200)).body.items

async function createEvent(name: string, endAt = '2027-01-20T00:00:00Z'): Promise<void> {
  await server.context.db.insert(events).values({
    agencyId: agency.id,
    name,
    metric: 'diamonds',
    startAt: new Date('2027-01-01'),
    endAt: new Date(endAt),
    prizes: [{ rank: 1, prize: name }],
  })
}

test('a new agency has a website that allows no script and works over HTTP', async () => {
  const { text, headers } = await server.anonymous.get(path).expect(200)
  expect(text).toContain('<h1>Bintang Timur</h1>')
  expect(text).toContain(`<meta property="og:url" content="${server.url}${path}">`)
  expect(headers['content-security-policy']).toMatch(/^default-src 'none'/)
  expect(headers['content-security-policy']).not.toMatch(/script|upgrade-insecure-requests/)
})

test("the page follows the visitor's language unless a link overrides it", async () => {
  const getInIndonesian = (query: string) =>
    server.anonymous.get(path + query).set('Accept-Language', 'id-ID,id;q=0.9,en;q=0.8')
  expect((await getInIndonesian('')).text).toContain('Kirim pendaftaran')
  expect((await getInIndonesian('?lang=en')).text).toContain('Send application')
  expect((await getInIndonesian('?lang=xx&ref=a&ref=b')).text).toContain('Kirim pendaftaran')
})

test('bonus levels and running events show only if the owner chooses', async () => {
  await createEvent('January Sprint')
  await createEvent('Finished Cup', '2027-01-05T00:00:00Z')
  expect(await getHtml()).not.toMatch(/Rp 200\.000|January Sprint/)
  await agency.put('/website', FULL_SETTINGS).expect(200)
  const html = await getHtml()
  expect(html).toMatch(/Rp 200\.000.*10\.000 diamonds · 20 hours<.*January Sprint/s)
  expect(html).not.toContain('Finished Cup')
})

test('a target of 1 has a singular unit', async () => {
  const level = { ...LEVEL_1, minDiamonds: 1, minHours: 1, minValidDays: 1 }
  await saveBonusLevels(server.context, agency.id, [level])
  await agency.put('/website', FULL_SETTINGS).expect(200)
  expect(await getHtml()).toContain('>1 diamond · 1 hour · 1 valid day<')
})

test("an event's end has its year and is in the agency's time zone", async () => {
  await createEvent('Annual League', '2027-12-31T18:00:00Z')
  await agency.put('/website', FULL_SETTINGS).expect(200)
  expect(await getHtml()).toContain('until 1 January 2028')
})

test('creators, earnings and applicants do not change the page', async () => {
  await createEvent('January Sprint')
  await agency.put('/website', FULL_SETTINGS)
  const html = await getHtml()
  const creator = await agency.createCreator()
  await agency.seedRecap('2026-12', [{ creatorId: creator.id, diamonds: 12_000 }])
  await sendApplication()
  expect(await getHtml()).toBe(html)
})

test('markup in any name or input stays text', async () => {
  await server.platform.put(`/platform/agencies/${agency.id}`, { name: MARKUP, commissionPct: 20 })
  await agency.put('/website', { ...FULL_SETTINGS, introduction: MARKUP })
  await createEvent(MARKUP)
  const fields = { name: MARKUP, handle: MARKUP, phone: MARKUP, message: MARKUP }
  const { text } = await sendApplication(fields, `?ref=${encodeURIComponent(MARKUP)}`)
  expect(text).toContain('&lt;b&gt;bold')
  expect(text + (await getHtml('?applied=1'))).not.toContain('<b>')
})

test.each(['/a/unknown', '/a/%00', '/r/UNKNOWN'])('%s is the 404 page', async (unknownPath) => {
  await server.anonymous.get(unknownPath).expect(404, /This page does not exist/)
})

test('the referral link opens the website with the code, which marks an application', async () => {
  const query = `?ref=${referralCode}`
  await server.anonymous.get(`/r/${referralCode.toLowerCase()}`).expect('Location', path + query)
  expect(await getHtml(query)).toContain(`action="${path}${query}#apply"`)
  await sendApplication({}, query).expect(303)
  await sendApplication({ handle: 'other' }, '?ref=WRONG').expect(303)
  expect((await agency.get('/website')).body).toMatchObject({
    applicationCount: 2,
    referredApplicationCount: 1,
  })
})

test('an application reaches the owner once, however often it is sent', async () => {
  await sendApplication().expect('Location', `${path}?applied=1#apply`)
  await sendApplication({ name: 'Someone else' }).expect(303)
  expect(await listApplications()).toMatchObject([
    { name: 'Sari Dewi', handle: 'sari.d', phone: '+6281234567890' },
  ])
  expect(
    await server.context.db
      .select()
      .from(notifications)
      .where(eq(notifications.agencyId, agency.id)),
  ).toMatchObject([{ targetRoute: '/talent?tab=applicants' }])
})

test('an invalid field is marked and the input is kept', async () => {
  const { text } = await sendApplication({ phone: '12', message: 'I sing' }).expect(400)
  expect(text).toMatch(/value="Sari Dewi".*value="12".*Enter a number.*I sing<\/textarea>/s)
  expect(text.match(/aria-invalid="true"/g)).toHaveLength(1)
  expect(await listApplications()).toEqual([])
})

test('a request without a form body gets the page with its required fields marked', async () => {
  const { text } = await server.anonymous.post(path).expect(400)
  expect(text.match(/aria-invalid="true"/g)).toHaveLength(3)
})

test('the eleventh application from one address in an hour is refused, with its input', async () => {
  for (let index = 0; index < 10; index++) await sendApplication({ handle: `sari${index}` })
  const { text } = await sendApplication().expect(429)
  expect(text).toMatch(/Too many applications.*value="Sari Dewi"/s)
  expect(await listApplications()).toHaveLength(10)
})

test.each([
  ['0812 3456 7890', '+6281234567890'],
  ['812-3456-7890', '+6281234567890'],
  ['6281234567890', '+6281234567890'],
  ['+62 (0)812 3456 7890', '+6281234567890'],
  ['+60 12 345 6789', '+60123456789'],
  ['0812', undefined],
])('the phone number %s is read as %s', (phone, expected) => {
  expect(applicationInput.safeParse({ ...APPLICATION, phone }).data?.phone).toBe(expected)
})

test('only its own agency sees and deletes an application', async () => {
  await sendApplication()
  const [{ id }] = await listApplications()
  const other = await createTestAgency(server)
  expect((await other.get('/applications')).body.items).toEqual([])
  await other.delete(`/applications/${id}`).expect(404)
  await agency.delete(`/applications/${randomUUID()}`).expect(404)
  await agency.delete(`/applications/${id}`).expect(200)
  expect(await listApplications()).toEqual([])
})
