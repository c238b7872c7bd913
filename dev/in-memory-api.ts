import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios'
import type { BodyOf, Method, PathOf, ResponseOf } from '@/api/types'

export type ReceivedRequest<Body = unknown> = {
  method: string
  path: string
  query: Record<string, unknown>
  body: Body
  headers: Record<string, unknown>
}

/** Thrown by a handler to answer with an error. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: object = {},
  ) {}
}

export type Fault = 401 | 423 | 500 | 'delay' | 'unreachable'

type Handler<Body, Result> = Result | ((request: ReceivedRequest<Body>) => Result | Promise<Result>)

const FAULT_REFUSALS = {
  401: new Refusal(401, 'unauthenticated'),
  423: new Refusal(423, 'pin_locked', { retryAfterSeconds: 900 }),
  500: new Refusal(500, 'internal_error'),
}

/** The API for component tests: routes typed from OpenAPI, forced faults, and no business rules. */
export class InMemoryApi {
  readonly requests: ReceivedRequest[] = []
  private routes: { method: string; pattern: RegExp; handler: unknown }[] = []
  private fault: { kind: Fault; pathSubstring: string } | null = null

  /** A later handler for the same route replaces the earlier one. */
  on<M extends Method, P extends PathOf<M>>(
    method: M,
    path: P,
    handler: NoInfer<Handler<BodyOf<M, P>, ResponseOf<M, P>>>,
  ): this {
    this.routes.unshift({
      method,
      pattern: new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`),
      handler,
    })
    return this
  }

  /** Applies `kind` to requests whose path contains `pathSubstring`. `delay` ends as the client's timeout. */
  setFault(kind: Fault | null, pathSubstring = ''): void {
    this.fault = kind && { kind, pathSubstring }
  }

  listRequests(method: Method, path: string): ReceivedRequest[] {
    return this.requests.filter((request) => request.method === method && request.path === path)
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const createResponse = (status: number, data: unknown): AxiosResponse => ({
      status,
      data,
      config,
      statusText: '',
      headers: {},
    })
    try {
      return createResponse(200, await this.handleRequest(config))
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      const response = createResponse(error.status, {
        ...error.details,
        code: error.code,
        message: error.code,
      })
      throw new AxiosError(error.code, AxiosError.ERR_BAD_RESPONSE, config, undefined, response)
    }
  }

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    const { method = 'get', url: path = '', params: query = {}, data } = config
    const request = {
      method,
      path,
      query,
      body: typeof data === 'string' ? JSON.parse(data) : data,
      headers: config.headers.toJSON(),
    }
    this.requests.push(request)

    const fault = this.fault && path.includes(this.fault.pathSubstring) ? this.fault.kind : null
    if (fault === 'delay') throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config)
    if (fault === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    }
    if (fault) throw FAULT_REFUSALS[fault]

    const route = this.routes.find((route) => route.method === method && route.pattern.test(path))
    if (!route) throw new Refusal(404, 'not_found')
    return typeof route.handler === 'function' ? route.handler(request) : route.handler
  }
}
