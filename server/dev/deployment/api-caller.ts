import { randomUUID } from 'node:crypto'
import type { Month } from '../../src/lib/months.js'
import { DEV_PLATFORM_API_KEY } from '../credentials.js'
import { TEST_LOGINS } from '../demo/logins.js'

// Drills and benchmarks read responses without declaring their shapes.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type Json = any

export class HttpStatusError extends Error {
  constructor(
    readonly status: number,
    readonly body: Json,
  ) {
    super(`${status} ${body.code}: ${body.message}`)
  }
}

/** Calls the API over kept-alive connections with one bearer token. */
export class ApiCaller {
  constructor(
    readonly url: string,
    readonly token = DEV_PLATFORM_API_KEY,
  ) {}

  /** Throws `HttpStatusError` for any status but 200. */
  async call(
    method: string,
    path: string,
    body?: object,
    headers?: Record<string, string>,
  ): Promise<Json> {
    const isForm = body instanceof FormData
    const response = await fetch(this.url + path, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(!isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    const result = await (isJson ? response.json() : response.arrayBuffer())
    if (!response.ok) throw new HttpStatusError(response.status, result)
    return result
  }

  async authoriseRequest(
    method: string,
    path: string,
    body: object,
  ): Promise<Record<string, string>> {
    const { pinToken } = await this.call('POST', '/pin/verify', {
      pin: TEST_LOGINS.pin,
      request: { method, path, body },
    })
    return { 'x-pin-token': pinToken, 'idempotency-key': randomUUID() }
  }

  async callWithPin(method: string, path: string, body: object = {}): Promise<Json> {
    return this.call(method, path, body, await this.authoriseRequest(method, path, body))
  }

  upload(
    path: string,
    content: Buffer | string,
    fields: Record<string, string> = {},
  ): Promise<Json> {
    const form = new FormData()
    for (const [name, value] of Object.entries(fields)) form.append(name, value)
    form.append('file', new Blob([Buffer.from(content)]), 'file')
    return this.call('POST', path, form)
  }

  /** Uploads, adds any unknown creators if asked to, and confirms. Returns the report's id. */
  async importReport(
    month: Month,
    content: Buffer | string,
    { addsCreators = false, isPaidExternally = false } = {},
  ): Promise<string> {
    const { id } = await this.upload('/reports', content, { month })
    if (addsCreators) await this.call('POST', `/reports/${id}/creators`, {})
    await this.call('GET', `/reports/${id}/rows`)
    await this.call('POST', `/reports/${id}/confirm`, { replaceExisting: true, isPaidExternally })
    return id
  }

  async listAll(path: string): Promise<Json[]> {
    const items: Json[] = []
    let cursor: string | null = ''
    while (cursor !== null) {
      const page: Json = await this.call('GET', `${path}?limit=200${cursor && `&cursor=${cursor}`}`)
      items.push(...page.items)
      cursor = page.nextCursor
    }
    return items
  }
}

export type ProvisionedAgency = {
  agencyId: string
  email: string
  owner: ApiCaller
  platform: ApiCaller
}

/** Creates an agency with a signed-in owner, a PIN, a rate of Rp 75 and `balanceIdr`. */
export async function provisionAgency(url: string, balanceIdr: number): Promise<ProvisionedAgency> {
  const platform = new ApiCaller(url)
  const agencyId = randomUUID()
  const credentials = { email: `${agencyId}@example.com`, password: TEST_LOGINS.password }
  await platform.call('PUT', '/platform/diamond-rates/2020-01', { rateIdr: 75 })
  await platform.call('PUT', `/platform/agencies/${agencyId}`, {
    name: 'Bintang Timur',
    commissionPct: 20,
  })
  await platform.call('PUT', `/platform/accounts/${randomUUID()}`, {
    ...credentials,
    agencyId,
    name: 'Maya Santoso',
    role: 'owner',
  })
  await platform.call('PUT', `/platform/settlements/${randomUUID()}`, {
    agencyId,
    amountIdr: balanceIdr,
  })
  const owner = new ApiCaller(url, (await platform.call('POST', '/auth/login', credentials)).token)
  await owner.call('POST', '/pin', { pin: TEST_LOGINS.pin })
  return { agencyId, email: credentials.email, owner, platform }
}

/** Calls `work` for each index below `count`, with at most `concurrency` calls in progress. */
export async function runConcurrently(
  count: number,
  concurrency: number,
  work: (index: number) => Promise<unknown>,
): Promise<void> {
  let nextIndex = 0
  const runWorker = async (): Promise<void> => {
    while (nextIndex < count) await work(nextIndex++)
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker))
}
