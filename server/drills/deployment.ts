import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import { afterEach, beforeEach } from 'vitest'
import { DEV_WEBHOOK_SECRET } from '../dev/credentials.js'
import {
  ApiCaller,
  provisionAgency,
  type Json,
  type ProvisionedAgency,
} from '../dev/deployment/api-caller.js'
import { ServerProcess } from '../dev/deployment/server-process.js'
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../dev/deployment/temporary-database.js'
import { createDatabase } from '../src/db/client.js'
import { expectInvariantsToHold } from '../test/support/invariants.js'

export const OPENING_BALANCE_IDR = 1_000_000_000
export const MONTH = '2024-01'

export type Deployment = ProvisionedAgency & {
  database: TemporaryDatabase
  /** `owner` and `platform` call the first one. */
  servers: [ServerProcess, ServerProcess]
  /** The owner, calling the second server. */
  secondOwner: ApiCaller
  receiver: { isDown: boolean; refusedCount: number; webhooks: Map<string, Json> }
}

/** Gives each drill two built server processes on one new database, and a webhook receiver. */
export function useDeployment(): Deployment {
  const deployment = {} as Deployment
  const receiverServer = createServer(async (request, response) => {
    const { receiver } = deployment
    const webhook = await json(request).catch(() => undefined)
    if (receiver.isDown) receiver.refusedCount += 1
    else if (webhook) receiver.webhooks.set(String(request.headers['webhook-id']), webhook)
    response.writeHead(receiver.isDown ? 503 : 204).end()
  })

  beforeEach(async () => {
    await once(receiverServer.listen(0, '127.0.0.1'), 'listening')
    const database = await createTemporaryDatabase()
    const settings = {
      DATABASE_URL: database.url,
      PLATFORM_WEBHOOK_URL: `http://127.0.0.1:${(receiverServer.address() as AddressInfo).port}`,
      PLATFORM_WEBHOOK_SECRET: DEV_WEBHOOK_SECRET,
    }
    const servers = await Promise.all([
      ServerProcess.start(settings),
      ServerProcess.start(settings),
    ])
    const agency = await provisionAgency(servers[0].url, OPENING_BALANCE_IDR)
    const receiver = { isDown: false, refusedCount: 0, webhooks: new Map() }
    Object.assign(deployment, agency, {
      database,
      servers,
      receiver,
      secondOwner: new ApiCaller(servers[1].url, agency.owner.token),
    })
  })

  afterEach(async () => {
    await Promise.all(deployment.servers.map((server) => server.stop('SIGKILL')))
    receiverServer.close().closeAllConnections()
    await expectInvariantsToHold({ db: createDatabase(deployment.database.pool) }).finally(
      deployment.database.drop,
    )
  })

  return deployment
}

export function createCsv(rowCount: number, diamonds: number): string {
  return [
    'handle,diamonds,hours',
    ...Array.from({ length: rowCount }, (_, index) => `creator${index},${diamonds},25`),
  ].join('\n')
}

/** Imports 20 creators with a net of Rp 6.000.000 each, and returns their ids. */
export async function importCreators({ owner }: Deployment): Promise<string[]> {
  await owner.importReport(MONTH, createCsv(20, 100_000), { addsCreators: true })
  return (await owner.listAll('/creators')).map((creator) => creator.id)
}

export async function requestWithdrawal(
  { platform }: Deployment,
  creatorId: string | undefined,
  amountIdr: number,
): Promise<string> {
  const id = crypto.randomUUID()
  await platform.call('PUT', `/platform/withdrawals/${id}`, {
    creatorId,
    amountIdr,
    bankLabel: 'BCA',
  })
  return id
}

export function listApprovalWebhooks({ receiver }: Deployment): Json[] {
  return [...receiver.webhooks.values()].filter((webhook) => webhook.type === 'withdrawal.approved')
}
