import { and, eq } from 'drizzle-orm'
import { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { requireRow } from '../../http/errors.js'
import { idSchema } from '../../http/schemas.js'
import { defineWebhook, enqueueWebhooks } from '../../integrations/webhooks.js'
import { getAgency } from '../agencies/service.js'
import { getReferralUrl } from '../website/links.js'
import { prospectInvites, prospects } from './tables.js'

export const prospectInvitedWebhook = defineWebhook({
  type: 'prospect.invited',
  summary: 'An agency invited a prospect. The platform delivers the referral link',
  data: z.object({
    prospectId: idSchema,
    agencyId: idSchema,
    agencyName: z.string(),
    referralUrl: z.string(),
  }),
})

/** Invites a prospect once per agency, and returns the time of that first invite. */
export function inviteProspect(
  context: Context,
  agencyId: string,
  prospectId: string,
): Promise<Date> {
  return runInTransaction(context, async (context) => {
    const { db, config, clock } = context
    // The row lock keeps a concurrent removal from violating the invite's foreign key.
    const rows = await db
      .select()
      .from(prospects)
      .where(eq(prospects.id, prospectId))
      .for('key share')
    requireRow(rows, 'prospect')
    const [newInvite] = await db
      .insert(prospectInvites)
      .values({ agencyId, prospectId, invitedAt: clock.now() })
      .onConflictDoNothing()
      .returning()
    if (!newInvite) {
      const earlierInvites = await db
        .select()
        .from(prospectInvites)
        .where(
          and(eq(prospectInvites.prospectId, prospectId), eq(prospectInvites.agencyId, agencyId)),
        )
      return getFirstRow(earlierInvites).invitedAt
    }
    const agency = await getAgency(context, agencyId)
    const referralUrl = getReferralUrl(config, agency)
    await enqueueWebhooks(context, prospectInvitedWebhook, [
      { prospectId, agencyId, agencyName: agency.name, referralUrl },
    ])
    return newInvite.invitedAt
  })
}
