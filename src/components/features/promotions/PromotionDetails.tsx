import { useTranslation } from 'react-i18next'
import type { Promotion } from '@/api/promotions'
import { Card } from '@/components/primitives/Card'
import { Icon } from '@/components/primitives/Icon'
import { ListRow } from '@/components/primitives/ListRow'
import { Notice } from '@/components/primitives/Notice'
import { RowGroup } from '@/components/primitives/RowGroup'
import { ValueRow } from '@/components/primitives/ValueRow'
import { useBrowser } from '@/hooks/useBrowser'
import { formatDateTime } from '@/lib/dates'
import { formatRupiah } from '@/lib/format'
import { isRefunded, STATUS_TONES } from './promotion-status'

const INSTANT_FIELDS = ['submittedAt', 'decidedAt', 'startsAt', 'endsAt'] as const

type Props = { promotion: Promotion }

export function PromotionDetails({ promotion }: Props) {
  const { t } = useTranslation()
  const { openUrl } = useBrowser()
  const { status, reason, targetUrl, costIdr, aiGenerated } = promotion
  const isCancelled = status === 'cancelled'
  return (
    <>
      <Notice
        tone={STATUS_TONES[status]}
        icon={status === 'pending_review' ? 'clock' : undefined}
        message={t(`promotions.detail.notices.${status}`, { reason })}
      />
      <RowGroup>
        <ListRow
          title={t('promotions.form.targetUrl')}
          description={targetUrl}
          trailing={<Icon name="external-link" />}
          onPress={() => openUrl(targetUrl)}
        />
      </RowGroup>
      <Card>
        {INSTANT_FIELDS.map((field) => {
          const instant = promotion[field]
          const labelKey = field === 'decidedAt' && isCancelled ? 'cancelledAt' : field
          return instant ? (
            <ValueRow
              key={field}
              label={t(`promotions.detail.${labelKey}`)}
              value={formatDateTime(instant)}
            />
          ) : null
        })}
        <ValueRow
          label={t('promotions.banner.label')}
          value={t(aiGenerated ? 'promotions.detail.generated' : 'promotions.detail.uploaded')}
        />
        <ValueRow
          isTotal
          label={t(isRefunded(promotion) ? 'promotions.detail.refunded' : 'promotions.detail.paid')}
          value={formatRupiah(costIdr)}
        />
      </Card>
    </>
  )
}
