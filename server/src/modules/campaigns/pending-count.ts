import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { submissions } from './tables.js'

/** Counts the agency's pending submissions, in all campaigns or only in `campaignId`. */
export async function countPendingSubmissions(
  context: Context,
  agencyId: string,
  campaignId?: string,
): Promise<number> {
  return context.db.$count(
    submissions,
    and(
      eq(submissions.agencyId, agencyId),
      eq(submissions.status, 'pending'),
      campaignId ? eq(submissions.campaignId, campaignId) : undefined,
    ),
  )
}
