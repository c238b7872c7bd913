import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/primitives/Icon'
import { Pressable } from '@/components/primitives/Pressable'
import { StatGrid, type Stat } from '@/components/primitives/StatGrid'
import { useCashFlow } from '@/hooks/wallet'
import { formatCompactRupiah } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'

/** A dash keeps the tile's size while loading; the breakdown screen explains a failure. */
const formatTotal = (amountIdr: number | undefined): string =>
  amountIdr === undefined ? '–' : formatCompactRupiah(amountIdr)

type Props = { month: string }

export function CashFlowSummary({ month }: Props) {
  const { t } = useTranslation()
  const cashFlow = useCashFlow(month).data
  const stats: Stat[] = [
    {
      label: t('wallet.cashFlow.inflow'),
      value: formatTotal(cashFlow?.inflowIdr),
      color: 'success',
    },
    { label: t('wallet.cashFlow.outflow'), value: formatTotal(cashFlow?.outflowIdr) },
  ]
  const label = [
    t('wallet.cashFlow.title'),
    ...stats.map((stat) => `${stat.label} ${stat.value}`),
  ].join(', ')
  return (
    <Pressable label={label} onPress={() => navigateTo('CashFlow', { month })}>
      <View aria-hidden>
        <StatGrid stats={stats} />
        <View className="absolute right-3 top-3">
          <Icon name="chevron-right" size="small" color="textSecondary" />
        </View>
      </View>
    </Pressable>
  )
}
