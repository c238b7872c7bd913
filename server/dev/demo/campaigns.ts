import { randomUUID } from 'node:crypto'
import { addDays } from 'date-fns'
import type { Context } from '../../src/context.js'
import { closeCampaign } from '../../src/modules/campaigns/closing.js'
import { approveSubmissions, rejectSubmissions } from '../../src/modules/campaigns/decisions.js'
import {
  createDraft,
  publishDraft,
  quoteCampaign,
  type CampaignTerms,
} from '../../src/modules/campaigns/drafts.js'
import { submissions } from '../../src/modules/campaigns/tables.js'
import { rewindClock, type DemoAgency } from './agency.js'

type DemoCampaign = {
  terms: Omit<CampaignTerms, 'deadline'>
  ageDays: number
  /** From now to the deadline. A campaign with a negative value is closed. */
  remainingDays: number
  /** A campaign without counts stays a draft. */
  counts?: { approved: number; rejected: number; pending: number }
}

const DEMO_CAMPAIGNS: DemoCampaign[] = [
  {
    terms: {
      type: 'story',
      title: 'Behind the scenes',
      brief: 'Post a story that shows how you get ready for a show, and tag the agency.',
      rewardIdr: 25_000n,
      quota: 20,
    },
    ageDays: 24,
    remainingDays: -3,
    counts: { approved: 14, rejected: 2, pending: 0 },
  },
  {
    terms: {
      type: 'endorsement',
      title: 'Kopi Senja on stream',
      brief: 'Show the cup on stream for a minute and read out the code SENJA10. Send the replay.',
      rewardIdr: 350_000n,
      quota: 10,
    },
    ageDays: 9,
    remainingDays: 2,
    counts: { approved: 8, rejected: 1, pending: 1 },
  },
  {
    terms: {
      type: 'comment',
      title: 'Feedback on the new studio',
      brief: 'Comment on our studio tour: one thing you like and one thing to improve.',
      rewardIdr: 10_000n,
      quota: 100,
    },
    ageDays: 6,
    remainingDays: 18,
    counts: { approved: 23, rejected: 0, pending: 0 },
  },
  {
    terms: {
      type: 'clipper',
      title: 'Best moments of the month',
      brief: 'Cut a 30-second highlight from one of your shows, add subtitles and tag us.',
      rewardIdr: 50_000n,
      quota: 30,
    },
    ageDays: 4,
    remainingDays: 12,
    counts: { approved: 11, rejected: 2, pending: 4 },
  },
  {
    terms: {
      type: 'clipper',
      title: 'Duet challenge',
      brief: 'Sing a duet with another creator of the agency and clip the chorus.',
      rewardIdr: 75_000n,
      quota: 40,
    },
    ageDays: 1,
    remainingDays: 30,
  },
]

async function seedCampaign(
  context: Context,
  { id: agencyId, creators }: DemoAgency,
  { terms, ageDays, remainingDays, counts }: DemoCampaign,
): Promise<void> {
  const startContext = rewindClock(context, ageDays)
  const deadline = addDays(context.clock.now(), remainingDays)
  deadline.setUTCHours(16, 59, 0, 0)
  const campaignId = await createDraft(startContext, agencyId, { ...terms, deadline })
  if (!counts) return
  const { totalIdr } = await quoteCampaign(startContext, agencyId, terms)
  await publishDraft(startContext, agencyId, campaignId, totalIdr)

  const submissionCount = counts.approved + counts.rejected + counts.pending
  const idleDays = Math.max(0, -remainingDays)
  const intervalDays = (ageDays - idleDays) / (submissionCount + 1)
  const rows = creators.slice(0, submissionCount).map((creator, index) => ({
    id: randomUUID(),
    agencyId,
    campaignId,
    creatorId: creator.id,
    contentUrl: `https://video.example/@${creator.handle}/${ageDays * 1000 + index}`,
    submittedAt: rewindClock(context, ageDays - intervalDays * (index + 1)).clock.now(),
  }))
  await context.db.insert(submissions).values(rows)

  const ids = rows.map(({ id }) => id)
  const endContext = rewindClock(context, idleDays)
  const reason = 'The agency is not tagged.'
  await approveSubmissions(endContext, agencyId, ids.splice(0, counts.approved))
  await rejectSubmissions(endContext, agencyId, ids.splice(0, counts.rejected), reason)
  if (remainingDays < 0) await closeCampaign(endContext, agencyId, campaignId)
}

export async function seedCampaigns(context: Context, agency: DemoAgency): Promise<void> {
  for (const campaign of DEMO_CAMPAIGNS) await seedCampaign(context, agency, campaign)
}
