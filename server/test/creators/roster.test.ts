import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { createTestAgency, LEVEL_1, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()
let agency: TestAgency

beforeEach(async () => {
  agency = await createTestAgency(server, { levels: [LEVEL_1], balanceIdr: 5_000_000 })
})

describe("a creator's profile", () => {
  it('counts only withdrawable months in the available net', async () => {
    const { id } = await agency.createCreator()
    const rows = [{ creatorId: id, diamonds: 1000 }]
    await agency.seedRecap('2026-10', rows, { isPaidExternally: true })
    await agency.seedRecap('2026-11', rows)
    await agency.seedRecap('2026-12', rows)
    await agency.seedRecap('2027-01', rows, { isProvisional: true })
    const { body } = await agency.get(`/creators/${id}`).expect(200)
    expect(body).toMatchObject({ availableNetIdr: 120_000, overpaidIdr: 0 })
  })

  it('shows the creator as overpaid after a lower re-import', async () => {
    const { id } = await agency.createCreator()
    const withdrawalId = randomUUID()
    await agency.seedRecap('2026-12', [{ creatorId: id, diamonds: 5000 }])
    await server.platform
      .put(`/platform/withdrawals/${withdrawalId}`, {
        creatorId: id,
        amountIdr: 300_000,
        bankLabel: 'BCA •••• 4471',
      })
      .expect(200)
    await agency.sendWithPin('post', `/withdrawals/${withdrawalId}/approve`)
    await agency.seedRecap('2026-12', [{ creatorId: id, diamonds: 1000 }])
    const { body } = await agency.get(`/creators/${id}`).expect(200)
    expect(body).toMatchObject({ availableNetIdr: -240_000, overpaidIdr: 240_000 })
  })

  it('pages the history, newest first', async () => {
    const { id } = await agency.createCreator()
    for (const month of ['2026-10', '2026-11', '2026-12']) {
      await agency.seedRecap(month, [{ creatorId: id }])
    }
    const first = (await agency.get(`/creators/${id}/months?limit=2`).expect(200)).body
    const second = (await agency.get(`/creators/${id}/months?cursor=${first.nextCursor}`)).body
    expect(first.items).toMatchObject([{ month: '2026-12' }, { month: '2026-11' }])
    expect(second).toMatchObject({ items: [{ month: '2026-10' }], nextCursor: null })
  })
})

describe('PATCH /creators/{id}', () => {
  it('changes the status and the UGC flag independently', async () => {
    const path = `/creators/${(await agency.createCreator()).id}`
    expect((await agency.patch(path, { status: 'inactive' })).body).toMatchObject({
      status: 'inactive',
      ugcEnabled: true,
    })
    expect((await agency.patch(path, { ugcEnabled: false })).body).toMatchObject({
      status: 'inactive',
      ugcEnabled: false,
    })
    expect((await agency.patch(path, { status: 'active' })).body).toMatchObject({
      status: 'active',
      ugcEnabled: false,
    })
  })

  it('refuses a status, but not the UGC flag, for a creator who has left', async () => {
    const path = `/creators/${(await agency.createCreator({ status: 'left' })).id}`
    const response = await agency.patch(path, { status: 'active' }).expect(409)
    expect(response.body.code).toBe('creator_status_locked')
    await agency.patch(path, { ugcEnabled: false }).expect(200)
  })

  it.each([{}, { status: 'left' }, { displayName: 'Renamed' }])('refuses %o', async (body) => {
    await agency.patch(`/creators/${(await agency.createCreator()).id}`, body).expect(400)
  })
})

describe('the roster', () => {
  beforeEach(async () => {
    await agency.createCreator()
    await agency.createCreator({ status: 'inactive' })
    await agency.createCreator({ status: 'inactive', ugcEnabled: false })
    await agency.createCreator({ status: 'left' })
  })

  it('counts creators by status', async () => {
    expect((await agency.get('/roster').expect(200)).body).toEqual({
      month: null,
      isProvisional: false,
      counts: { active: 1, inactive: 2, left: 1 },
      inactiveUgcEnabledCount: 1,
    })
  })

  it('counts again after each kind of change', async () => {
    const getRoster = async () => (await agency.get('/roster').expect(200)).body
    const id = randomUUID()
    await getRoster()
    await server.platform
      .put(`/platform/creators/${id}`, { agencyId: agency.id, handle: 'raka', displayName: 'Raka' })
      .expect(200)
    expect((await getRoster()).counts).toEqual({ active: 2, inactive: 2, left: 1 })
    await agency.patch(`/creators/${id}`, { status: 'inactive' }).expect(200)
    expect((await getRoster()).counts).toEqual({ active: 1, inactive: 3, left: 1 })
    await agency.patch('/roster/inactive', { ugcEnabled: false }).expect(200)
    expect((await getRoster()).inactiveUgcEnabledCount).toBe(0)
    const { body: report } = await agency
      .post('/reports')
      .attach('file', Buffer.from('handle,diamonds,minutes\nnadia,1,1'), 'report.csv')
      .expect(200)
    await agency.post(`/reports/${report.id}/creators`, {}).expect(200)
    expect((await getRoster()).counts.active).toBe(2)
  })

  it('misses no creator who registers during a count', async () => {
    await Promise.all(
      Array.from({ length: 20 }, async (_, index) => {
        await server.platform
          .put(`/platform/creators/${randomUUID()}`, {
            agencyId: agency.id,
            handle: `raka${index}`,
            displayName: 'Raka',
          })
          .expect(200)
        await agency.get('/roster').expect(200)
      }),
    )
    expect((await agency.get('/roster')).body.counts.active).toBe(21)
  })

  it("switches UGC for this agency's inactive creators only", async () => {
    const otherAgency = await createTestAgency(server, { hasPin: false })
    await otherAgency.createCreator({ status: 'inactive' })
    await agency.patch('/roster/inactive', { ugcEnabled: false }).expect(200, { changedCount: 1 })
    for (const creator of (await agency.get('/creators')).body.items) {
      expect(creator.ugcEnabled).toBe(creator.status !== 'inactive')
    }
    expect((await otherAgency.get('/roster')).body.inactiveUgcEnabledCount).toBe(1)
    await agency.patch('/roster/inactive', { ugcEnabled: true }).expect(200, { changedCount: 2 })
  })
})

it("answers 404 for another agency's creator", async () => {
  const { id } = await agency.createCreator()
  const otherAgency = await createTestAgency(server, { hasPin: false })
  await otherAgency.get(`/creators/${id}`).expect(404)
  await otherAgency.get(`/creators/${id}/months`).expect(404)
  await otherAgency.patch(`/creators/${id}`, { status: 'inactive' }).expect(404)
  expect((await otherAgency.get('/creators')).body.items).toEqual([])
  expect((await agency.get(`/creators/${id}`)).body.status).toBe('active')
})
