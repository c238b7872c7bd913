import { lte } from 'drizzle-orm'
import { rateLimits } from '../../http/tables.js'
import { defineJob } from '../../jobs/job.js'
import { pinTokens } from '../pin/tables.js'
import { revokeSessions } from './sessions.js'
import { sessions } from './tables.js'

export const deleteExpiredCredentialsJob = defineJob({
  name: 'delete_expired_credentials',
  cron: '*/10 * * * *',
  async run(context) {
    const now = context.clock.now()
    await revokeSessions(context, lte(sessions.expiresAt, now))
    await context.db.delete(pinTokens).where(lte(pinTokens.expiresAt, now))
    await context.db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()))
  },
})
