import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Campaign } from '@/api/campaigns'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Badge } from '@/components/primitives/Badge'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { Divider } from '@/components/primitives/Divider'
import { Figure } from '@/components/primitives/Figure'
import { Notice } from '@/components/primitives/Notice'
import { Sheet } from '@/components/primitives/Sheet'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatDateTime } from '@/lib/dates'
import { formatRupiah } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'
import { HoldBreakdown } from './HoldBreakdown'
import { QuotaProgress } from './QuotaProgress'
import { RewardLine } from './RewardLine'

type Props = { campaign: Campaign }

export function CampaignOverview({ campaign }: Props) {
  const { t } = useTranslation()
  const [isBriefOpen, setIsBriefOpen] = useState(false)
  const { title, pendingCount, isAcceptingSubmissions } = campaign
  const isClosed = campaign.status === 'closed'
  const phase = isClosed ? 'closed' : isAcceptingSubmissions ? 'open' : 'ended'
  return (
    <>
      <Card className="gap-3">
        <View>
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="overline" className="shrink">
              {t(isClosed ? 'campaigns.cost.refunded' : 'campaigns.cost.held')}
            </Text>
            <Badge
              label={t(`campaigns.detail.phases.${phase}`)}
              tone={isAcceptingSubmissions ? 'success' : 'neutral'}
            />
          </View>
          <Figure
            value={formatRupiah(isClosed ? campaign.refundIdr : campaign.heldIdr)}
            color={campaign.refundIdr > 0 ? 'success' : 'text'}
          />
          <RewardLine campaign={campaign} />
        </View>
        <QuotaProgress campaign={campaign} />
        {isClosed && <HoldBreakdown campaign={campaign} />}
      </Card>
      <View className="flex-row gap-2">
        <Button
          label={t('campaigns.detail.brief')}
          icon="file-text"
          onPress={() => setIsBriefOpen(true)}
          className="shrink grow"
        />
        {isAcceptingSubmissions && (
          <WriteButton
            label={t('campaigns.detail.makeBanner')}
            icon="image"
            onPress={() => navigateTo('PromotionForm', { title })}
            className="shrink grow"
          />
        )}
      </View>
      {!isAcceptingSubmissions && pendingCount > 0 && (
        <Notice
          tone="warning"
          icon="clock"
          message={t('campaigns.detail.reviewBy', { time: formatDateTime(campaign.reviewEndsAt) })}
        />
      )}
      <Sheet title={title} isOpen={isBriefOpen} onClose={() => setIsBriefOpen(false)}>
        <Text selectable>{campaign.brief}</Text>
        <Divider />
        <ValueRow label={t('campaigns.form.deadline')} value={formatDateTime(campaign.deadline)} />
        <Divider />
        <HoldBreakdown campaign={campaign} />
        {!isClosed && (
          <Text variant="footnote" color="textSecondary">
            {t('campaigns.detail.closingNote')}
          </Text>
        )}
      </Sheet>
    </>
  )
}
