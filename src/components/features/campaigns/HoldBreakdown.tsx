import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Campaign } from '@/api/campaigns'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatDecimal, formatRupiah } from '@/lib/format'

type Props = { campaign: Campaign }

/** Splits a published campaign's total into rewards, fee, and the held or refunded amount. */
export function HoldBreakdown({ campaign }: Props) {
  const { t } = useTranslation()
  return (
    <View>
      <ValueRow label={t('campaigns.cost.rewarded')} value={formatRupiah(campaign.rewardedIdr)} />
      <ValueRow
        label={t('campaigns.cost.fee', { percent: formatDecimal(campaign.feePct) })}
        value={formatRupiah(campaign.feeIdr)}
      />
      {campaign.status === 'closed' ? (
        <ValueRow label={t('campaigns.cost.refunded')} value={formatRupiah(campaign.refundIdr)} />
      ) : (
        <ValueRow label={t('campaigns.cost.held')} value={formatRupiah(campaign.heldIdr)} />
      )}
      <ValueRow
        label={t('campaigns.cost.publishedTotal')}
        value={formatRupiah(campaign.totalIdr)}
        isTotal
      />
    </View>
  )
}
