import { useTranslation } from 'react-i18next'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { useWalletSummary } from '@/hooks/wallet'
import { formatRupiah } from '@/lib/format'

type Props = { amountIdr: number }

export function TopUpPreview({ amountIdr }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  const summary = useWalletSummary().data
  return (
    <Card>
      <Text variant="overline">{t('wallet.topUp.payable')}</Text>
      <Figure value={formatRupiah(amountIdr)} className="my-1" />
      {summary && (
        <>
          <ValueRow label={t('common.activeBalance')} value={formatAmount(summary.balanceIdr)} />
          <ValueRow
            isTotal
            label={t('wallet.topUp.balanceAfter')}
            value={formatAmount(summary.balanceIdr + amountIdr)}
          />
        </>
      )}
    </Card>
  )
}
