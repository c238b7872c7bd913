import type { TFunction } from 'i18next'
import type { RecapState } from '@/api/recaps'

/** Returns the label of a month that is not withdrawable. */
export function describeRecapState(t: TFunction, state: RecapState): string | undefined {
  if (state.isProvisional) return t('common.provisional')
  return state.isPaidExternally ? t('recaps.paidExternally') : undefined
}
