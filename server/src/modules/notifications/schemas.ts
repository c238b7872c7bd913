import { z } from 'zod'
import { pageQuery } from '../../http/pagination.js'
import { createTextInput, idSchema, instantOutput, languageSchema } from '../../http/schemas.js'
import { NOTIFICATION_KINDS, PUSH_PLATFORMS } from './tables.js'
import { INBOX_ROUTE, isAllowedTargetRoute } from './target-route.js'

export const notificationsQuery = pageQuery.extend({
  filter: z.enum(['all', 'unread']).default('all'),
})

export const notificationOutput = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  targetRoute: z.string(),
  read: z.boolean(),
  createdAt: instantOutput,
})

const newsTextInput = z.object({ title: createTextInput(120), body: createTextInput(4000) })

export const newsInput = z.object({
  agencyId: idSchema.optional().describe('Without it, the item goes to every agency'),
  texts: z.object({ en: newsTextInput, id: newsTextInput }),
  targetRoute: z
    .string()
    .refine(isAllowedTargetRoute, 'Expected an allow-listed route')
    .default(INBOX_ROUTE),
})

export const pushDeviceInput = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,1024}$/, 'Expected an APNs or FCM device token'),
  platform: z.enum(PUSH_PLATFORMS),
  language: languageSchema,
})
