import { addMinutes } from 'date-fns'
import type { RequestHandler, Response } from 'express'
import { z } from 'zod'
import { ApiError } from '../src/http/errors.js'

export const FAULT_KINDS = ['none', '401', '423', '500', 'delay', 'drop-response'] as const

export const faultSchema = z.object({
  kind: z.enum(FAULT_KINDS),
  /** The fault applies to requests whose `METHOD /path` contains this text. */
  match: z.string().default(''),
  /** How many requests fail before the switch resets. 0 means no limit. */
  count: z.coerce.number().int().min(0).default(0),
  delayMs: z.coerce.number().int().min(0).default(20_000),
})

export type FaultSwitch = {
  set: (fault: z.input<typeof faultSchema>) => void
  middleware: RequestHandler
}

/** Lets the route run and commit, then closes the connection in place of the response. */
function dropResponse(response: Response): void {
  response.json = () => response.destroy()
}

export function createFaultSwitch(): FaultSwitch {
  let fault = faultSchema.parse({ kind: 'none' })
  let requestCount = 0

  return {
    set(newFault) {
      fault = faultSchema.parse(newFault)
      requestCount = 0
    },
    middleware(request, response, next) {
      const isMatch =
        !request.path.startsWith('/platform') &&
        `${request.method} ${request.path}`.includes(fault.match)
      if (!isMatch || (fault.count > 0 && requestCount >= fault.count)) return next()
      requestCount += 1
      switch (fault.kind) {
        case '401':
          return next(new ApiError(401, 'unauthenticated', 'Forced by the fault switch.'))
        case '423':
          return next(
            new ApiError(423, 'pin_locked', 'Forced by the fault switch.', {
              lockedUntil: addMinutes(new Date(), 15),
              retryAfterSeconds: 900,
            }),
          )
        case '500':
          return next(new ApiError(500, 'internal_error', 'Forced by the fault switch.'))
        case 'delay':
          return void setTimeout(next, fault.delayMs)
        case 'drop-response':
          dropResponse(response)
          return next()
        case 'none':
          return next()
      }
    },
  }
}
