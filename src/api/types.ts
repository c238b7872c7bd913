import type { components, paths } from './generated'

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

/** The paths that have an operation for `M`. */
export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never
}[keyof paths]

type Operation<M extends Method, P extends keyof paths> = paths[P][M]

export type ResponseOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: { 200: { content: { 'application/json': infer Json } } } }
    ? Json
    : ArrayBuffer

export type BodyOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { requestBody: { content: infer Content } }
    ? Content extends { 'application/json': infer Json }
      ? Json
      : FormData
    : undefined

export type QueryOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { parameters: { query?: infer Query } } ? Query : undefined

export type ParamsOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { parameters: { path: infer Params } } ? Params : undefined

export type Page<Item> = { items: Item[]; nextCursor: string | null }

/** The item type of the list at `P`. */
export type ItemOf<P extends keyof paths> =
  ResponseOf<'get', P> extends Page<infer Item> ? Item : never

export type SocketEvents = components['schemas']['SocketEvents']
