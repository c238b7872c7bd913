import { randomUUID } from 'node:crypto'
import type { Test } from 'supertest'
import { beforeEach, describe, expect, it } from 'vitest'
import { createTestAgency, LEVEL_1, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const EXTERNAL_ID = '7312345678901234567'

const server = useTestServer()
let agency: TestAgency
let id: string

beforeEach(async () => {
  agency = await createTestAgency(server, { levels: [LEVEL_1], hasPin: false })
  id = randomUUID()
})

function putCreator(fields: object = {}, creatorId = id): Test {
  const defaults = { agencyId: agency.id, handle: 'dinda.ayu', displayName: 'Dinda Ayu' }
  return server.platform.put(`/platform/creators/${creatorId}`, { ...defaults, ...fields })
}

async function getProfile(): Promise<object> {
  return (await server.platform.get(`/platform/creators/${id}`).expect(200)).body
}

describe('PUT /platform/creators/{id}', () => {
  it('creates an active creator with UGC on and a normalised handle', async () => {
    await putCreator({ handle: ' @Dinda.Ayu ' }).expect(200)
    expect(await getProfile()).toMatchObject({
      handle: 'dinda.ayu',
      status: 'active',
      ugcEnabled: true,
      availableNetIdr: 0,
    })
  })

  it('changes nothing when repeated later', async () => {
    await putCreator().expect(200)
    const expected = await getProfile()
    server.clock.set('2027-01-11T05:00:00Z')
    await putCreator().expect(200)
    expect(await getProfile()).toEqual(expected)
  })

  it('accepts concurrent identical calls', async () => {
    await Promise.all(Array.from({ length: 10 }, () => putCreator().expect(200)))
    expect((await agency.get('/creators')).body.items).toHaveLength(1)
  })

  it("keeps the owner's inactive mark and the other optional fields when they are omitted", async () => {
    const optionalFields = { bankLabel: 'BCA •••• 4471', externalId: EXTERNAL_ID }
    await putCreator(optionalFields).expect(200)
    await agency.patch(`/creators/${id}`, { status: 'inactive', ugcEnabled: false }).expect(200)
    await putCreator().expect(200)
    expect(await getProfile()).toMatchObject({
      ...optionalFields,
      status: 'inactive',
      ugcEnabled: false,
    })
  })

  it.each([{ status: 'left' }, { bankLabel: null }])('applies the change %o', async (change) => {
    await putCreator({ bankLabel: 'BCA •••• 4471' }).expect(200)
    await putCreator(change).expect(200)
    expect(await getProfile()).toMatchObject(change)
  })

  it('keeps former handles as aliases, but never the current one', async () => {
    for (const handle of ['first', 'second', 'third', 'first']) {
      await putCreator({ handle }).expect(200)
    }
    expect(await getProfile()).toMatchObject({ handle: 'first', aliases: ['second', 'third'] })
  })

  it('drops an alias when another creator takes that handle', async () => {
    await putCreator().expect(200)
    await putCreator({ handle: 'dinda.new' }).expect(200)
    await putCreator({}, randomUUID()).expect(200)
    expect(await getProfile()).toMatchObject({ aliases: [] })
  })

  it('refuses the same handle under another id, naming the existing id', async () => {
    const existing = await agency.createCreator({ handle: 'dinda.ayu' })
    const response = await putCreator({ handle: '@DINDA.ayu' }).expect(409)
    expect(response.body).toMatchObject({
      code: 'duplicate_creator',
      field: 'handle',
      existingId: existing.id,
    })
  })

  it("refuses a change to another creator's handle or external id", async () => {
    const existing = await agency.createCreator({ handle: 'raka_p', externalId: EXTERNAL_ID })
    await putCreator().expect(200)
    for (const [field, value] of Object.entries({ handle: 'raka_p', externalId: EXTERNAL_ID })) {
      const response = await putCreator({ [field]: value }).expect(409)
      expect(response.body).toMatchObject({ field, existingId: existing.id })
    }
    expect(await getProfile()).toMatchObject({ handle: 'dinda.ayu', aliases: [] })
  })

  it('allows the same handle in another agency', async () => {
    const otherAgency = await createTestAgency(server, { hasPin: false })
    await putCreator().expect(200)
    await putCreator({ agencyId: otherAgency.id }, randomUUID()).expect(200)
  })

  it('refuses a move to another agency', async () => {
    const otherAgency = await createTestAgency(server, { hasPin: false })
    await putCreator().expect(200)
    const response = await putCreator({ agencyId: otherAgency.id }).expect(409)
    expect(response.body).toMatchObject({ code: 'immutable_field', field: 'agencyId' })
  })

  it('answers 404 for an unknown agency', async () => {
    await putCreator({ agencyId: randomUUID() }).expect(404)
  })

  it.each([{ handle: '@' }, { handle: 'a'.repeat(65) }, { externalId: '0' }, { status: 'banned' }])(
    'refuses %o',
    async (fields) => {
      await putCreator(fields).expect(400)
    },
  )
})

describe("the platform's reads", () => {
  it("lists a creator's months with their state, newest first", async () => {
    await putCreator().expect(200)
    const rows = [{ creatorId: id, diamonds: 12_000, liveMinutes: 1500 }]
    await agency.seedRecap('2026-12', rows)
    await agency.seedRecap('2027-01', rows, { isProvisional: true })
    const { body } = await server.platform.get(`/platform/creators/${id}/months`).expect(200)
    expect(body.items).toMatchObject([
      { month: '2027-01', isProvisional: true, isWithdrawable: false },
      { month: '2026-12', isWithdrawable: true, levelReached: 1, netIdr: 920_000 },
    ])
    expect(await getProfile()).toMatchObject({ availableNetIdr: 920_000 })
  })

  it('answers 404 for an unknown creator', async () => {
    await server.platform.get(`/platform/creators/${id}`).expect(404)
    await server.platform.get(`/platform/creators/${id}/months`).expect(404)
  })
})
