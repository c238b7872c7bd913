import { fork } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import testLogins from '../../dev/test-logins.json'

type Addresses = { apiUrl: string; simulatorUrl: string; previewUrl: string; platformKey: string }

// Tests read responses without declaring their shapes.
type Json = any

export type Account = { email: string; agencyId: string; token: string; owner: Json }

async function sendJson(
  url: string,
  method: string,
  body?: object,
  headers: Record<string, string> = {},
): Promise<Json> {
  const isForm = body instanceof FormData
  const response = await fetch(url, {
    method,
    body: isForm ? body : JSON.stringify(body),
    headers: isForm ? headers : { 'content-type': 'application/json', ...headers },
  })
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`)
  }
  return response.json()
}

/** A real server with the demo data, its platform simulator, and the exported preview. */
export class Backend {
  private constructor(
    readonly addresses: Addresses,
    readonly stop: () => Promise<unknown>,
  ) {}

  static async start(): Promise<Backend> {
    const child = fork('dev/e2e-main.ts', {
      cwd: 'server',
      execArgv: ['--import', './dev/register-tsx.js'],
    })
    const exit = once(child, 'exit')
    const [addresses] = await Promise.race([once(child, 'message'), exit])
    if (!addresses?.apiUrl) throw new Error('The backend exited before it was ready')
    return new Backend(addresses, () => {
      child.disconnect()
      return exit
    })
  }

  callPlatform(method: string, path: string, body?: object): Promise<Json> {
    return sendJson(`${this.addresses.apiUrl}/platform${path}`, method, body, {
      authorization: `Bearer ${this.addresses.platformKey}`,
    })
  }

  callAsOwner(
    account: Account,
    method: string,
    path: string,
    body?: object,
    headers?: Record<string, string>,
  ): Promise<Json> {
    return sendJson(this.addresses.apiUrl + path, method, body, {
      authorization: `Bearer ${account.token}`,
      ...headers,
    })
  }

  async callWithPin(
    account: Account,
    method: string,
    path: string,
    body: object = {},
  ): Promise<Json> {
    const { pinToken } = await this.callAsOwner(account, 'POST', '/pin/verify', {
      pin: testLogins.pin,
      request: { method, path, body },
    })
    return this.callAsOwner(account, method, path, body, {
      'x-pin-token': pinToken,
      'idempotency-key': randomUUID(),
    })
  }

  runSimulatorAction(id: string, values: Record<string, string> = {}): Promise<Json> {
    return sendJson(`${this.addresses.simulatorUrl}/actions/${id}`, 'POST', values)
  }

  async logIn(email: string): Promise<Account> {
    const { token, owner } = await sendJson(`${this.addresses.apiUrl}/auth/login`, 'POST', {
      email,
      password: testLogins.password,
    })
    return { email, token, owner, agencyId: owner.agencyId }
  }

  /** Creates an empty agency whose owner has the test PIN, unless `hasPin` is false. */
  async createAgency({
    balanceIdr = 0,
    hasPin = true,
    name = 'Langit Senja',
  } = {}): Promise<Account> {
    const agencyId = randomUUID()
    const email = `owner-${agencyId.slice(0, 8)}@example.com`
    await this.callPlatform('PUT', `/agencies/${agencyId}`, { name, commissionPct: 20 })
    await this.callPlatform('PUT', `/accounts/${randomUUID()}`, {
      agencyId,
      email,
      name: 'Bima Hartono',
      password: testLogins.password,
      role: 'owner',
    })
    if (balanceIdr > 0) {
      await this.callPlatform('PUT', `/settlements/${randomUUID()}`, {
        agencyId,
        amountIdr: balanceIdr,
      })
    }
    if (hasPin) {
      await this.callAsOwner(await this.logIn(email), 'POST', '/pin', { pin: testLogins.pin })
    }
    return this.logIn(email)
  }

  async createCreator(account: Account, handle: string, displayName: string): Promise<string> {
    const id = randomUUID()
    await this.callPlatform('PUT', `/creators/${id}`, {
      agencyId: account.agencyId,
      handle,
      displayName,
    })
    return id
  }

  /** Imports `csv` as a withdrawable month, adding its unknown creators. */
  async importReport(account: Account, month: string, csv: string): Promise<void> {
    const form = new FormData()
    form.append('month', month)
    form.append('file', new Blob([csv]), 'report.csv')
    const { id } = await this.callAsOwner(account, 'POST', '/reports', form)
    await this.callAsOwner(account, 'POST', `/reports/${id}/creators`, {})
    await this.callAsOwner(account, 'POST', `/reports/${id}/confirm`, {
      replaceExisting: true,
      isPaidExternally: false,
    })
  }
}
