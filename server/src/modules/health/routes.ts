import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { definePublicRoute } from '../../http/define-route.js'
import type { ServerModule } from '../module.js'

const getHealth = definePublicRoute({
  method: 'get',
  path: '/health',
  summary: 'Answer 200 when the server can reach its database',
  response: z.object({ status: z.literal('ok') }),
  async handle(context) {
    await context.db.execute(sql`select 1`)
    return { status: 'ok' as const }
  },
})

export const healthModule: ServerModule = { name: 'health', routes: [getHealth] }
