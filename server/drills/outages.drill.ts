import { exec, execFile } from 'node:child_process'
import { once } from 'node:events'
import { promisify } from 'node:util'
import { io } from 'socket.io-client'
import { expect, onTestFinished, test, vi } from 'vitest'
import { ApiCaller } from '../dev/deployment/api-caller.js'
import { ServerProcess } from '../dev/deployment/server-process.js'
import { createTemporaryDatabase } from '../dev/deployment/temporary-database.js'
import {
  importCreators,
  listApprovalWebhooks,
  OPENING_BALANCE_IDR,
  requestWithdrawal,
  useDeployment,
} from './deployment.js'

const WAIT_OPTIONS = { timeout: 30_000, interval: 200 }

const deployment = useDeployment()

async function createWithdrawal() {
  const [creatorId] = await importCreators(deployment)
  return {
    creatorId,
    path: `/withdrawals/${await requestWithdrawal(deployment, creatorId, 10_000)}/approve`,
  }
}

function runPostgresCommand(settingName) {
  if (!process.env[settingName]) throw new Error(`Set ${settingName}; see docs/operations.md`)
  return promisify(exec)(process.env[settingName])
}

test('while PostgreSQL is down the API answers 503, and then requests, jobs and sockets recover', async () => {
  const { creatorId, path } = await createWithdrawal()
  const socket = io(deployment.servers[1].url, {
    transports: ['websocket'],
    auth: { token: deployment.owner.token },
  })
  onTestFinished(() => socket.close())
  await once(socket, 'connect')
  const onWithdrawal = vi.fn()
  socket.on('withdrawal:new', onWithdrawal)

  await runPostgresCommand('POSTGRES_STOP_COMMAND')
  const refusals = await Promise.all(
    ['/health', '/wallet'].map((path) =>
      deployment.owner.call('GET', path).catch((error) => error),
    ),
  )
  await new Promise((resolve) => setTimeout(resolve, 10_000))
  await runPostgresCommand('POSTGRES_START_COMMAND')

  expect(refusals).toMatchObject(
    Array(2).fill({ status: 503, body: { code: 'service_unavailable' } }),
  )
  await vi.waitFor(() => deployment.owner.call('GET', '/health'), WAIT_OPTIONS)
  await deployment.owner.callWithPin('POST', path)
  await vi.waitFor(() => expect(listApprovalWebhooks(deployment)).toHaveLength(1), WAIT_OPTIONS)
  await vi.waitFor(async () => {
    await requestWithdrawal(deployment, creatorId, 10_000)
    expect(onWithdrawal).toHaveBeenCalled()
  }, WAIT_OPTIONS)
})

test('SIGTERM lets a request in progress finish', async () => {
  const { path } = await createWithdrawal()
  const { pool } = deployment.database
  const lockHolder = await pool.connect()
  await lockHolder.query('begin; select from wallets for update')
  const approval = deployment.owner.callWithPin('POST', path)
  await vi.waitFor(
    async () =>
      expect(
        (
          await pool.query(
            "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
          )
        ).rowCount,
      ).toBe(1),
    WAIT_OPTIONS,
  )

  const exitCode = deployment.servers[0].stop('SIGTERM')
  await vi.waitFor(
    () => expect(deployment.owner.call('GET', '/health')).rejects.toThrow(),
    WAIT_OPTIONS,
  )
  await lockHolder.query('commit')
  lockHolder.release()

  expect(await approval).toMatchObject({ status: 'approved' })
  expect(await exitCode).toBe(0)
})

test('a platform that is down gets its webhook later', async () => {
  const { path } = await createWithdrawal()
  await vi.waitFor(() => expect(deployment.receiver.webhooks.size).toBe(1), WAIT_OPTIONS)
  deployment.receiver.isDown = true
  await deployment.owner.callWithPin('POST', path)
  await vi.waitFor(() => expect(deployment.receiver.refusedCount).toBeGreaterThan(1), WAIT_OPTIONS)
  deployment.receiver.isDown = false
  await vi.waitFor(() => expect(listApprovalWebhooks(deployment)).toHaveLength(1), WAIT_OPTIONS)
})

test('a server on a restored dump gives the same balances', async () => {
  await deployment.owner.callWithPin('POST', (await createWithdrawal()).path)
  const copy = await createTemporaryDatabase({ isMigrated: false })
  onTestFinished(copy.drop)
  const script =
    'set -o pipefail; pg_dump --format=custom "$0" | pg_restore --no-owner --dbname="$1"'
  await promisify(execFile)('bash', ['-c', script, deployment.database.url, copy.url])
  const server = await ServerProcess.start({ DATABASE_URL: copy.url })
  onTestFinished(() => server.stop())

  const restoredWallet = await new ApiCaller(server.url, deployment.owner.token).call(
    'GET',
    '/wallet',
  )
  expect(restoredWallet).toEqual(await deployment.owner.call('GET', '/wallet'))
  expect(restoredWallet.balanceIdr).toBe(OPENING_BALANCE_IDR - 10_000)
})
