import { useTranslation } from 'react-i18next'
import type { CashFlow } from '@/api/wallet'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { formatMonth } from '@/lib/dates'
import { formatInteger, formatSignedRupiah } from '@/lib/format'

type LinesProps = { title: string; lines: CashFlow['lines'] }

function CashFlowLines({ title, lines }: LinesProps) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  return (
    <Card>
      <Text role="heading" variant="overline" className="mb-1">
        {title}
      </Text>
      {lines.length === 0 && <Text color="textSecondary">{t('wallet.cashFlow.none')}</Text>}
      {lines.map(({ type, count, amountIdr }) => (
        <ValueRow
          key={type}
          label={`${t(`wallet.types.${type}`)} · ${formatInteger(count)}`}
          value={formatAmount(amountIdr, formatSignedRupiah)}
        />
      ))}
    </Card>
  )
}

type Props = { cashFlow: CashFlow }

export function CashFlowBreakdown({ cashFlow }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  const { month, openingBalanceIdr, inflowIdr, outflowIdr, closingBalanceIdr, lines } = cashFlow
  return (
    <>
      <Card>
        <Text variant="overline">{t('wallet.cashFlow.change', { month: formatMonth(month) })}</Text>
        <Figure value={formatAmount(inflowIdr - outflowIdr, formatSignedRupiah)} className="my-1" />
        <ValueRow label={t('wallet.cashFlow.opening')} value={formatAmount(openingBalanceIdr)} />
        <ValueRow
          label={t('wallet.cashFlow.inflow')}
          value={formatAmount(inflowIdr, formatSignedRupiah)}
          color="success"
        />
        <ValueRow label={t('wallet.cashFlow.outflow')} value={formatAmount(-outflowIdr)} />
        <ValueRow
          isTotal
          label={t('wallet.cashFlow.closing')}
          value={formatAmount(closingBalanceIdr)}
        />
      </Card>
      <CashFlowLines
        title={t('wallet.cashFlow.inflow')}
        lines={lines.filter((line) => line.amountIdr > 0)}
      />
      <CashFlowLines
        title={t('wallet.cashFlow.outflow')}
        lines={lines.filter((line) => line.amountIdr < 0)}
      />
    </>
  )
}
