import { navigateTo } from './navigate'

/** The allow-list of the screens that a notification can open, with a pattern's one parameter. */
const TARGETS: [pattern: RegExp, openScreen: (parameter: string) => void][] = [
  [/^\/withdrawals$/, () => navigateTo('Withdrawals')],
  [/^\/withdrawals\/([\w-]+)$/, (id) => navigateTo('WithdrawalDetail', { id })],
  [/^\/campaigns$/, () => navigateTo('Campaigns')],
  [/^\/campaigns\/([\w-]+)$/, (id) => navigateTo('CampaignDetail', { id })],
  [/^\/promotions$/, () => navigateTo('Promotions')],
  [/^\/promotions\/([\w-]+)$/, (id) => navigateTo('PromotionDetail', { id })],
  [/^\/events$/, () => navigateTo('Events')],
  [/^\/events\/([\w-]+)$/, (id) => navigateTo('EventDetail', { id })],
  [/^\/recap$/, () => navigateTo('Recap')],
  [/^\/recap\/(\d{4}-\d\d)$/, (month) => navigateTo('Recap', { month })],
  [/^\/import$/, () => navigateTo('ImportReport')],
  [/^\/wallet$/, () => navigateTo('Wallet')],
  [/^\/transactions\/([\w-]+)$/, (id) => navigateTo('TransactionDetail', { id })],
  [/^\/talent$/, () => navigateTo('TalentPool')],
  [/^\/talent\?tab=applicants$/, () => navigateTo('TalentPool', { tab: 'applicants' })],
  [/^\/settings\/audit-log$/, () => navigateTo('AuditLog')],
]

/** Opens the record at `route`. For any other route it opens the notification's own full text. */
export function openTargetRoute(route: string, notificationId: string): void {
  for (const [pattern, openScreen] of TARGETS) {
    const match = pattern.exec(route)
    if (match) return openScreen(match[1] ?? '')
  }
  navigateTo('NotificationDetail', { id: notificationId })
}
