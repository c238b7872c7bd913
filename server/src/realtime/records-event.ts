import { z } from 'zod'
import { defineSocketEvent } from './event.js'

export const recordsChangedEvent = defineSocketEvent({
  name: 'records:changed',
  summary: 'The platform changed records of `resource` in a way that may create no notification',
  payload: z.object({ resource: z.enum(['submissions', 'withdrawals', 'wallet']) }),
})
