import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test, vi } from 'vitest'
import { HttpStatusError, runConcurrently } from '../dev/deployment/api-caller.js'
import {
  createCsv,
  importCreators,
  listApprovalWebhooks,
  MONTH,
  OPENING_BALANCE_IDR,
  requestWithdrawal,
  useDeployment,
} from './deployment.js'

const deployment = useDeployment()

/** Kills and restarts the servers in turn until `work` ends. Returns how many requests it interrupted. */
async function runWhileKilling(work) {
  let isDone = false
  let retryCount = 0
  const retryOnEitherServer = async (send) => {
    for (let index = Math.round(Math.random()); ; index++) {
      try {
        return await send(index % 2 ? deployment.owner : deployment.secondOwner)
      } catch (error) {
        if (error instanceof HttpStatusError) throw error
        if (error.cause?.code !== 'ECONNREFUSED') retryCount += 1
      }
    }
  }
  const killServers = async () => {
    for (let index = 0; !isDone; index++) {
      await sleep(1000 + (index % 5) * 170)
      await deployment.servers[index % 2].stop('SIGKILL')
      await deployment.servers[index % 2].launch()
    }
  }
  await Promise.all([work(retryOnEitherServer).finally(() => (isDone = true)), killServers()])
  return retryCount
}

test('1,000 approvals with retries are each paid and announced once', async () => {
  const creatorIds = await importCreators(deployment)
  const ids = []
  await runConcurrently(1000, 8, async (index) =>
    ids.push(await requestWithdrawal(deployment, creatorIds[index % 20], 10_000)),
  )

  const retryCount = await runWhileKilling((retry) =>
    runConcurrently(ids.length, 8, async (index) => {
      const path = `/withdrawals/${ids[index]}/approve`
      const headers = await retry((owner) => owner.authoriseRequest('POST', path, {}))
      await retry((owner) => owner.call('POST', path, {}, headers))
    }),
  )

  console.log(`${retryCount} requests were interrupted and retried`)
  expect(retryCount).toBeGreaterThan(0)
  expect((await deployment.owner.call('GET', '/wallet')).balanceIdr).toBe(
    OPENING_BALANCE_IDR - 1000 * 10_000,
  )
  // A job that a killed process was running is released within 4 minutes.
  await vi.waitFor(() => expect(listApprovalWebhooks(deployment)).toHaveLength(1000), {
    timeout: 300_000,
    interval: 1000,
  })
})

test('a month is always one whole import while servers are killed during imports', async () => {
  const rowCount = 5000
  await deployment.owner.importReport(MONTH, createCsv(rowCount, 1), { addsCreators: true })

  const retryCount = await runWhileKilling(async (retry) => {
    for (let diamonds = 2; diamonds <= 30; diamonds++) {
      const { id } = await retry((owner) =>
        owner.upload('/reports', createCsv(rowCount, diamonds), { month: MONTH }),
      )
      await retry(async (owner) => {
        const { rows } = await deployment.database.pool.query(
          'select count(*)::int as count from creator_months group by diamonds',
        )
        expect.soft(rows).toEqual([{ count: rowCount }])
        return owner.call('POST', `/reports/${id}/confirm`, {
          replaceExisting: true,
          isPaidExternally: false,
        })
      })
    }
  })

  console.log(`${retryCount} requests were interrupted and retried`)
  expect(retryCount).toBeGreaterThan(0)
  expect((await deployment.owner.call('GET', `/recaps/${MONTH}`)).totals.diamonds).toBe(
    rowCount * 30,
  )
  expect(await deployment.owner.listAll('/reports')).toHaveLength(30)
})
