import type { BodyOf, Method, ParamsOf, PathOf, QueryOf, ResponseOf } from './types'

/** A description of one call. Query and write hooks send it. */
export type ApiRequest<Result = unknown> = {
  method: Method
  path: string
  query?: object
  body?: unknown
  /** Set for a response that is a file, which then arrives as an `ArrayBuffer`. */
  isDownload?: boolean
  /** Never set. It carries the response's type. */
  result?: Result
}

type RequiredUnlessUndefined<Key extends string, Value> = [Value] extends [undefined]
  ? object
  : Record<Key, Value>

type RequestOptions<M extends Method, P extends PathOf<M>> = RequiredUnlessUndefined<
  'params',
  ParamsOf<M, P>
> &
  RequiredUnlessUndefined<'body', BodyOf<M, P>> & { query?: QueryOf<M, P>; isDownload?: boolean }

/** Builds a request whose path, parameters, body and result are checked against OpenAPI. */
export function createRequest<M extends Method, P extends PathOf<M>>(
  method: M,
  pathTemplate: P,
  options: NoInfer<RequestOptions<M, P>>,
): ApiRequest<ResponseOf<M, P>> {
  const { params = {}, ...rest } = options as { params?: Record<string, string | number> }
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  )
  return { method, path, ...rest }
}
