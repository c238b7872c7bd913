import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { getAgency } from '../agencies/service.js'
import { getReferralUrl, getWebsitePath } from './links.js'
import type { settingsInput, websiteOutput } from './schemas.js'
import { applications, websiteSettings } from './tables.js'

type Settings = z.output<typeof settingsInput>

const DEFAULT_SETTINGS: Settings = { introduction: '', showsBonusLevels: false, showsEvents: false }

export async function getWebsiteSettings(context: Context, agencyId: string): Promise<Settings> {
  const [settings] = await context.db
    .select()
    .from(websiteSettings)
    .where(eq(websiteSettings.agencyId, agencyId))
  return settings ?? DEFAULT_SETTINGS
}

export async function saveWebsiteSettings(
  context: Context,
  agencyId: string,
  settings: Settings,
): Promise<void> {
  await context.db
    .insert(websiteSettings)
    .values({ ...settings, agencyId })
    .onConflictDoUpdate({ target: websiteSettings.agencyId, set: settings })
}

export async function getWebsiteSummary(
  context: Context,
  agencyId: string,
): Promise<z.input<typeof websiteOutput>> {
  const agency = await getAgency(context, agencyId)
  const agencyFilter = eq(applications.agencyId, agencyId)
  return {
    ...(await getWebsiteSettings(context, agencyId)),
    websiteUrl: context.config.PUBLIC_URL + getWebsitePath(agency),
    referralUrl: getReferralUrl(context.config, agency),
    referralCode: agency.referralCode,
    applicationCount: await context.db.$count(applications, agencyFilter),
    referredApplicationCount: await context.db.$count(
      applications,
      and(agencyFilter, eq(applications.isReferred, true)),
    ),
  }
}
