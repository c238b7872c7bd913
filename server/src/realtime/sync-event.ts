import { emptySchema } from '../http/schemas.js'
import { defineSocketEvent } from './event.js'

export const syncRequiredEvent = defineSocketEvent({
  name: 'sync:required',
  summary: 'The server may have missed events, so the client refetches its data',
  payload: emptySchema,
})
