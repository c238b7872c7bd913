import i18next from 'i18next'
import type { WithdrawalWithNet } from '@/api/withdrawals'
import { exceedsAvailableNet } from '@/lib/withdrawals'

/** Describes the available net, or why it does not cover the request. */
export function describeAvailableNet(withdrawal: WithdrawalWithNet): string {
  const { availableNetIdr } = withdrawal
  if (availableNetIdr < 0) {
    return i18next.t('withdrawals.net.overpaid', { overpaidIdr: -availableNetIdr })
  }
  if (availableNetIdr === 0) return i18next.t('withdrawals.net.none')
  return i18next.t(
    `withdrawals.net.${exceedsAvailableNet(withdrawal) ? 'exceeded' : 'available'}`,
    { availableNetIdr },
  )
}
