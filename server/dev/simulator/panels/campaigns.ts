import { randomUUID } from 'node:crypto'
import { and, desc, eq, notInArray } from 'drizzle-orm'
import type { Context } from '../../../src/context.js'
import { closeDueCampaignsJob } from '../../../src/modules/campaigns/closing.js'
import { campaigns, submissions, type Campaign } from '../../../src/modules/campaigns/tables.js'
import { normalizeHandle } from '../../../src/modules/creators/handle.js'
import { creators, type Creator } from '../../../src/modules/creators/tables.js'
import type { Panel } from '../panel.js'

async function getPublishedCampaign({ db }: Context, title?: string): Promise<Campaign> {
  const [campaign] = await db
    .select()
    .from(campaigns)
    .where(and(eq(campaigns.status, 'published'), title ? eq(campaigns.title, title) : undefined))
    .orderBy(desc(campaigns.statusChangedAt))
    .limit(1)
  if (!campaign) throw new Error('No published campaign matches.')
  return campaign
}

/** Without `handle`, selects a creator who may submit and has not yet. */
async function selectCreator(
  { db }: Context,
  campaign: Campaign,
  handle?: string,
): Promise<Creator> {
  const submitterIds = db
    .select({ id: submissions.creatorId })
    .from(submissions)
    .where(eq(submissions.campaignId, campaign.id))
  const filter = handle
    ? eq(creators.handle, normalizeHandle(handle))
    : and(
        eq(creators.status, 'active'),
        eq(creators.ugcEnabled, true),
        notInArray(creators.id, submitterIds),
      )
  const [creator] = await db
    .select()
    .from(creators)
    .where(and(eq(creators.agencyId, campaign.agencyId), filter))
    .limit(1)
  if (!creator) throw new Error("No creator of the campaign's agency matches.")
  return creator
}

export const campaignsPanel: Panel = {
  title: 'Campaigns',
  actions: [
    {
      id: 'send-submission',
      label: 'Send a submission',
      fields: [
        { name: 'title', label: 'Campaign title (empty for the newest)' },
        { name: 'handle', label: 'Creator handle (empty for any)' },
        { name: 'contentUrl', label: 'Link', defaultValue: 'https://video.example/clip' },
      ],
      async run({ context, callPlatformApi }, { title, handle, contentUrl }) {
        const campaign = await getPublishedCampaign(context, title)
        const creator = await selectCreator(context, campaign, handle)
        await callPlatformApi('PUT', `/submissions/${randomUUID()}`, {
          campaignId: campaign.id,
          creatorId: creator.id,
          contentUrl,
        })
        return `${creator.displayName} submitted to "${campaign.title}".`
      },
    },
    {
      id: 'close-due-campaigns',
      label: 'Run the closing job now',
      async run({ context }) {
        await closeDueCampaignsJob.run(context)
        return "Campaigns that were due by the server's clock are closed."
      },
    },
  ],
}
