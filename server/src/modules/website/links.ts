import type { Config } from '../../config.js'
import type { Agency } from '../agencies/tables.js'

/** Returns the website's path with those of `parameters` that are set. */
export function getWebsitePath(
  agency: Agency,
  parameters: Record<string, string | undefined> = {},
): string {
  const entries = Object.entries(parameters).filter((entry): entry is [string, string] =>
    Boolean(entry[1]),
  )
  return `/a/${agency.slug}${entries.length > 0 ? `?${new URLSearchParams(entries)}` : ''}`
}

export function getReferralUrl(config: Config, agency: Agency): string {
  return `${config.PUBLIC_URL}/r/${agency.referralCode}`
}
