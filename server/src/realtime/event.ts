import type { z } from 'zod'
import type { Context } from '../context.js'

/** A Socket.IO event. `openapi.json` lists its payload in the `SocketEvents` schema. */
export type SocketEvent<Payload extends z.ZodType = z.ZodType> = {
  name: string
  summary: string
  payload: Payload
}

export function defineSocketEvent<Payload extends z.ZodType>(
  event: SocketEvent<Payload>,
): SocketEvent<Payload> {
  return event
}

export function emitToAgency<Payload extends z.ZodType>(
  context: Context,
  agencyId: string,
  event: SocketEvent<Payload>,
  payload: z.input<Payload>,
): void {
  context.publisher.publish({
    type: 'emit',
    agencyId,
    event: event.name,
    payload: event.payload.parse(payload),
  })
}
