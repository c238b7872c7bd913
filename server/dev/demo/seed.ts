import { runInTransaction, type Context } from '../../src/context.js'
import { agencies } from '../../src/modules/agencies/tables.js'
import { seedAgency } from './agency.js'
import { seedAssistant } from './assistant.js'
import { seedCampaigns } from './campaigns.js'
import { seedEvents } from './events.js'
import { seedNotifications } from './notifications.js'
import { seedPromotions } from './promotions.js'
import { seedReports } from './reports.js'
import { seedTalent } from './talent.js'
import { seedViolations } from './violations.js'
import { seedWallet } from './wallet.js'
import { seedWebsite } from './website.js'
import { seedWithdrawals } from './withdrawals.js'

const SEED_STEPS = [
  seedReports,
  seedWallet,
  seedViolations,
  seedWithdrawals,
  seedCampaigns,
  seedPromotions,
  seedWebsite,
  seedTalent,
  seedEvents,
  seedAssistant,
  seedNotifications,
]

export async function seedDemoDataIfEmpty(context: Context): Promise<void> {
  if ((await context.db.$count(agencies)) > 0) return
  await runInTransaction(context, async (context) => {
    const agency = await seedAgency(context)
    for (const seedStep of SEED_STEPS) await seedStep(context, agency)
  })
}
