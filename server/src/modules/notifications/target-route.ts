import type { Notification } from './tables.js'

/** The `targetRoute` of a notification that has no record. */
export const INBOX_ROUTE = '/notifications'

const ALLOWED_ROUTE_PATTERNS = [
  /^\/(withdrawals|campaigns|promotions|events)(\/[0-9a-f-]{36})?$/,
  /^\/transactions\/[0-9a-f-]{36}$/,
  /^\/recap(\/\d{4}-\d\d)?$/,
  /^\/talent(\?tab=applicants)?$/,
  /^\/(import|wallet|notifications|settings\/audit-log)$/,
]

export function isAllowedTargetRoute(route: string): boolean {
  return ALLOWED_ROUTE_PATTERNS.some((pattern) => pattern.test(route))
}

/** A notification with no record, or with a route that is not allowed, opens its own full text. */
export function getTargetRoute({ id, targetRoute }: Notification): string {
  const hasRecord = targetRoute !== INBOX_ROUTE && isAllowedTargetRoute(targetRoute)
  return hasRecord ? targetRoute : `${INBOX_ROUTE}/${id}`
}
