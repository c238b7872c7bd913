import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { runContended } from '../support/lock-contention.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { connectSocket } from '../support/test-socket.js'

const server = useTestServer()

describe('a settlement', () => {
  it('is credited once and acknowledged each time when it is sent concurrently', async () => {
    const agency = await createTestAgency(server)
    const path = `/platform/settlements/${randomUUID()}`
    const body = { agencyId: agency.id, amountIdr: 5_000_000 }
    const sendSettlement = () => server.platform.put(path, body).expect(200)
    await runContended(server, agency.id, [sendSettlement, sendSettlement, sendSettlement])
    await agency.get('/wallet').expect(200, { balanceIdr: 5_000_000, owedIdr: 0 })
  })

  it("is announced on the agency's socket", async () => {
    const agency = await createTestAgency(server)
    const client = await connectSocket(server.url, agency.token)
    await server.platform
      .put(`/platform/settlements/${randomUUID()}`, { agencyId: agency.id, amountIdr: 1000 })
      .expect(200)
    expect(await client.waitForPayload('records:changed')).toEqual({ resource: 'wallet' })
  })

  it('is refused when it is repeated with another amount', async () => {
    const agency = await createTestAgency(server)
    const path = `/platform/settlements/${randomUUID()}`
    await server.platform.put(path, { agencyId: agency.id, amountIdr: 1000 }).expect(200)
    await server.platform.put(path, { agencyId: agency.id, amountIdr: 2000 }).expect(409)
  })

  it('credits one agency when its id is sent for two concurrently', async () => {
    const agencies = [await createTestAgency(server), await createTestAgency(server)]
    for (let round = 0; round < 5; round++) {
      const path = `/platform/settlements/${randomUUID()}`
      const responses = await Promise.all(
        agencies.map(({ id }) => server.platform.put(path, { agencyId: id, amountIdr: 1000 })),
      )
      expect(responses.map((response) => response.status).sort()).toEqual([200, 409])
    }
  })

  it('is 404 for an unknown agency', async () => {
    const body = { agencyId: randomUUID(), amountIdr: 1000 }
    await server.platform.put(`/platform/settlements/${randomUUID()}`, body).expect(404)
  })
})

describe('an owner payout', () => {
  it('never overdraws the wallet when several are sent concurrently', async () => {
    const agency = await createTestAgency(server, { balanceIdr: 3500 })
    const body = { agencyId: agency.id, amountIdr: 1000 }
    const responses = await Promise.all(
      Array.from({ length: 10 }, () =>
        server.platform.put(`/platform/owner-payouts/${randomUUID()}`, body),
      ),
    )
    expect(responses.filter((response) => response.ok)).toHaveLength(3)
    expect((await agency.get('/wallet')).body.balanceIdr).toBe(500)
  })

  it('succeeds on repetition although it emptied the wallet', async () => {
    const agency = await createTestAgency(server, { balanceIdr: 1000 })
    const path = `/platform/owner-payouts/${randomUUID()}`
    await server.platform.put(path, { agencyId: agency.id, amountIdr: 1000 }).expect(200)
    await server.platform.put(path, { agencyId: agency.id, amountIdr: 1000 }).expect(200)
  })
})
