import { z } from 'zod'
import { createTextInput, idSchema, instantOutput, monthSchema } from '../../http/schemas.js'
import { defineSocketEvent } from '../../realtime/event.js'
import { MESSAGE_ROLES, MESSAGE_STATUSES } from './tables.js'

export const questionInput = z.object({
  /** Without it, the question starts a thread. */
  threadId: idSchema.optional(),
  text: createTextInput(2000),
  /** A repeated request with the same id returns the thread and asks nothing. */
  requestId: idSchema.optional(),
})

export const messageOutput = z.object({
  id: idSchema,
  role: z.enum(MESSAGE_ROLES),
  status: z.enum(MESSAGE_STATUSES),
  text: z.string(),
  recapMonth: monthSchema.nullable(),
  at: instantOutput,
})

const threadFields = { id: idSchema, title: z.string(), updatedAt: instantOutput }

export const threadItemOutput = z.object({ ...threadFields, hasSummary: z.boolean() })

export const threadOutput = z.object({
  ...threadFields,
  messages: z.array(messageOutput),
  /** The saved action points, as a Markdown bullet list. */
  summary: z.string().nullable(),
})

export type Thread = z.input<typeof threadOutput>

export const replyUpdateEvent = defineSocketEvent({
  name: 'assistant:update',
  summary: 'A reply or summary grew or ended. It carries the whole text so far.',
  payload: z.object({ threadId: idSchema, message: messageOutput }),
})
