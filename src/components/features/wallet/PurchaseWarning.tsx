import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { createQueryOptions } from '@/api/query-client'
import { walletApi } from '@/api/wallet'
import { Notice } from '@/components/primitives/Notice'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'

type Props = { amountIdr: number }

/** Warns if spending `amountIdr` leaves less than is owed to creators. */
export function PurchaseWarning({ amountIdr }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  // The PIN sheet is outside the navigator, which `useApiQuery` needs.
  const { data } = useQuery({ ...createQueryOptions(walletApi.getSummary()), staleTime: 0 })
  if (!data) return null
  const remainingIdr = Math.max(0, data.balanceIdr - amountIdr)
  if (remainingIdr >= data.owedIdr) return null
  return (
    <Notice
      tone="warning"
      message={t('wallet.purchaseWarning', {
        remaining: formatAmount(remainingIdr),
        owed: formatAmount(data.owedIdr),
      })}
    />
  )
}
