import { useTranslation } from 'react-i18next'
import { describeError, toApiError } from '@/api/errors'
import { Notice } from '@/components/primitives/Notice'
import { useIsOffline } from '@/stores/connectivity'
import { InsufficientBalanceNotice } from './InsufficientBalanceNotice'
import type { QueryState } from './QueryContent'

type Props = { query: QueryState<{ shortfallIdr: number }> }

/** States why a quote disables the purchase: the balance is insufficient, or the request failed. */
export function QuoteNotice({ query: { data, error, refetch } }: Props) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  if (data?.shortfallIdr) return <InsufficientBalanceNotice shortfallIdr={data.shortfallIdr} />
  if (data || !error || isOffline) return null
  const retryAction = { label: t('common.retry'), onPress: refetch }
  return (
    <Notice
      tone="accent"
      message={describeError(error)}
      action={toApiError(error).code === 'amount_too_large' ? undefined : retryAction}
    />
  )
}
