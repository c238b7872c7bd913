import { and, eq, getTableColumns } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError, assertFieldsUnchanged } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { emitToAgency } from '../../realtime/event.js'
import { recordsChangedEvent } from '../../realtime/records-event.js'
import { getCreatorOfAnyAgency } from '../creators/lookup.js'
import { creators, type Creator } from '../creators/tables.js'
import { lockWallet } from '../wallet/ledger.js'
import { getCampaign } from './lookup.js'
import { notifyOfSubmission } from './notifications.js'
import { isAcceptingSubmissions } from './rules.js'
import type { reviewedSubmissionOutput, submissionInput, submissionsQuery } from './schemas.js'
import { submissions, type Campaign, type Submission } from './tables.js'

function assertCanSubmit(creator: Creator, campaign: Campaign, now: Date): void {
  if (!creator.ugcEnabled) {
    throw new ApiError(409, 'ugc_disabled', 'UGC is turned off for this creator.')
  }
  if (creator.status === 'left') {
    throw new ApiError(409, 'creator_left', 'The creator has left the agency.')
  }
  if (!isAcceptingSubmissions(campaign, now)) {
    throw new ApiError(409, 'campaign_not_open', 'The campaign does not accept submissions.')
  }
}

/** Stores a submission. A repeat returns the stored one, even if it could not be made now. */
export function receiveSubmission(
  context: Context,
  id: string,
  fields: z.output<typeof submissionInput>,
): Promise<Submission> {
  return runInTransaction(context, async (context) => {
    const selectStored = () => context.db.select().from(submissions).where(eq(submissions.id, id))
    const creator = await getCreatorOfAnyAgency(context, fields.creatorId)
    const { agencyId } = creator
    await lockWallet(context, agencyId)
    if ((await selectStored()).length === 0) {
      const campaign = await getCampaign(context, agencyId, fields.campaignId)
      const submittedAt = context.clock.now()
      assertCanSubmit(creator, campaign, submittedAt)
      await context.db
        .insert(submissions)
        .values({ ...fields, id, agencyId, submittedAt })
        .onConflictDoNothing()
      await notifyOfSubmission(context, campaign)
      emitToAgency(context, agencyId, recordsChangedEvent, { resource: 'submissions' })
    }
    const submission = getFirstRow(await selectStored())
    assertFieldsUnchanged(submission, fields)
    return submission
  })
}

/** Lists a campaign's submissions, oldest first, which is the order in which they earn a reward. */
export async function listCampaignSubmissions(
  context: Context,
  agencyId: string,
  campaignId: string,
  query: z.output<typeof submissionsQuery>,
): Promise<Page<z.input<typeof reviewedSubmissionOutput>>> {
  await getCampaign(context, agencyId, campaignId)
  const keyset = createKeyset(query, 'asc', [submissions.submittedAt, submissions.id])
  const statusFilter = query.status && eq(submissions.status, query.status)
  const { handle, displayName } = creators
  const rows = await context.db
    .select({ ...getTableColumns(submissions), handle, displayName })
    .from(submissions)
    .innerJoin(creators, eq(creators.id, submissions.creatorId))
    .where(and(eq(submissions.campaignId, campaignId), statusFilter, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.submittedAt, row.id])
}

export async function listCreatorSubmissions(
  context: Context,
  creatorId: string,
  query: PageQuery,
): Promise<Page<Submission>> {
  await getCreatorOfAnyAgency(context, creatorId)
  const keyset = createKeyset(query, 'desc', [submissions.submittedAt, submissions.id])
  const rows = await context.db
    .select()
    .from(submissions)
    .where(and(eq(submissions.creatorId, creatorId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.submittedAt, row.id])
}
