import type { Request, Response } from 'express'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../context.js'
import type { Session } from '../modules/auth/sessions.js'
import { runPinAction } from '../modules/pin/pin-action.js'
import { recordAuditEntry, type AuditRecord } from '../modules/audit/service.js'
import { requirePlatformKey, requireSession } from './guards.js'
import {
  parseInput,
  sendOutput,
  type Route,
  type RouteDescription,
  type RouteInput,
  type RouteOutput,
} from './route.js'
import { receiveUpload } from './upload.js'

type ObjectSchema = z.ZodObject | undefined
type BodySchema = z.ZodType | undefined
type ResponseSchema = z.ZodType | string

type Definition<Params, Query, Body, Output, Identity> = Omit<
  RouteDescription,
  'params' | 'query' | 'body' | 'response'
> & {
  params?: Params
  query?: Query
  body?: Body
  response: Output
  handle: (
    context: Context,
    input: RouteInput<Params, Query, Body> & Identity,
  ) => Promise<RouteOutput<NoInfer<Output>>>
}

type Authenticate<Identity> = (context: Context, request: Request) => Promise<Identity>

/** Returns the `define…Route` function for routes that `authenticate` guards. */
function createRouteDefiner<Identity>(guard: Route['guard'], authenticate: Authenticate<Identity>) {
  return <
    Output extends ResponseSchema,
    Params extends ObjectSchema = undefined,
    Query extends ObjectSchema = undefined,
    Body extends BodySchema = undefined,
  >(
    definition: Definition<Params, Query, Body, Output, Identity>,
  ): Route => ({
    ...definition,
    guard,
    async serve(context: Context, request: Request, response: Response) {
      const identity = await authenticate(context, request)
      if (definition.upload) await receiveUpload(request, response, definition.upload.maxBytes)
      const input = parseInput<Params, Query, Body>(definition, request)
      sendOutput(definition, response, await definition.handle(context, { ...input, ...identity }))
    },
  })
}

export const definePublicRoute = createRouteDefiner('public', async () => ({}))

export const definePlatformRoute = createRouteDefiner('platform', async (context, request) => {
  requirePlatformKey(context, request)
  return {}
})

export const defineOwnerRoute = createRouteDefiner('owner', async (context, request) => ({
  session: await requireSession(context, request),
}))

type PinDefinition<Params, Body, Output> = Definition<
  Params,
  undefined,
  Body,
  Output,
  { session: Session }
> & {
  /** For a route that needs the PIN only for some bodies. Without it, every request does. */
  requiresPin?: (body: RouteInput<Params, undefined, Body>['body']) => boolean
  describeAudit: (
    output: RouteOutput<NoInfer<Output>>,
    input: RouteInput<Params, undefined, Body>,
  ) => AuditRecord
  /**
   * For a call to another server, which must hold no lock. It runs after the commit and on every
   * replay of a success, and its result is sent in place of `storedBody`.
   */
  afterCommit?: (
    context: Context,
    storedBody: z.output<NoInfer<Output>>,
  ) => Promise<RouteOutput<NoInfer<Output>>>
}

/**
 * Defines a PIN action. `handle` runs in the transaction that also claims the idempotency key,
 * consumes the PIN token and writes the audit entry.
 */
export function definePinRoute<
  Output extends z.ZodType,
  Params extends ObjectSchema = undefined,
  Body extends BodySchema = undefined,
>(definition: PinDefinition<Params, Body, Output>): Route {
  return {
    ...definition,
    guard: 'pin',
    async serve(context, request, response) {
      const session = await requireSession(context, request)
      const readInput = () => parseInput<Params, undefined, Body>(definition, request)
      const performAction = async (context: Context): Promise<unknown> => {
        const input = readInput()
        const output = await definition.handle(context, { ...input, session })
        await recordAuditEntry(context, session, definition.describeAudit(output, input))
        return definition.response.parse(output)
      }
      if (definition.requiresPin && !definition.requiresPin(readInput().body)) {
        response.json(await runInTransaction(context, performAction))
        return
      }
      const outcome = await runPinAction(context, session, request, performAction)
      if (definition.afterCommit && outcome.status === 200) {
        const storedBody = outcome.body as z.output<Output>
        sendOutput(definition, response, await definition.afterCommit(context, storedBody))
        return
      }
      response.status(outcome.status).json(outcome.body)
    },
  }
}
