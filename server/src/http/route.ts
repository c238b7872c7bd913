import type { Request, Response } from 'express'
import type { z } from 'zod'
import type { Context } from '../context.js'
import { ApiError } from './errors.js'

export type Guard = 'public' | 'platform' | 'owner' | 'pin'

/** A non-JSON response: a download, an image or a page. */
export type FileResponse = {
  content: Buffer | string
  contentType: string
  status?: number
  fileName?: string
  headers?: Record<string, string>
}

export type RouteSchemas = {
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  /** The JSON response's schema, or the media type of a `FileResponse`. */
  response: z.ZodType | string
}

export type RouteDescription = RouteSchemas & {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** An OpenAPI path, such as `/creators/{id}`. */
  path: string
  summary: string
  /** Makes the body multipart, with one file in the field `file`. */
  upload?: { maxBytes: number }
}

export type Route = RouteDescription & {
  guard: Guard
  serve: (context: Context, request: Request, response: Response) => Promise<void>
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined

export type RouteInput<Params, Query, Body> = {
  params: Parsed<Params>
  query: Parsed<Query>
  body: Parsed<Body>
  request: Request
}

export type RouteOutput<Schema> = Schema extends z.ZodType ? z.input<Schema> : FileResponse

function parsePart(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value)
  if (!result?.error) return result?.data
  const issues = result.error.issues
    .slice(0, 10)
    .map(({ path, message }) => ({ field: path.join('.'), message }))
  const message = issues.map((issue) => `${issue.field || 'body'}: ${issue.message}`).join('; ')
  throw new ApiError(400, 'invalid_request', message, { issues })
}

export function parseInput<Params, Query, Body>(
  schemas: RouteSchemas,
  request: Request,
): RouteInput<Params, Query, Body> {
  return {
    params: parsePart(schemas.params, request.params) as Parsed<Params>,
    query: parsePart(schemas.query, request.query) as Parsed<Query>,
    body: parsePart(schemas.body, request.body ?? {}) as Parsed<Body>,
    request,
  }
}

/** Parsing JSON output with its schema drops every field that the schema does not list. */
export function sendOutput(schemas: RouteSchemas, response: Response, output: unknown): void {
  if (typeof schemas.response !== 'string') {
    response.json(schemas.response.parse(output))
    return
  }
  const file = output as FileResponse
  if (file.fileName) response.attachment(file.fileName)
  response
    .status(file.status ?? 200)
    .set(file.headers ?? {})
    .type(file.contentType)
    .send(file.content)
}
