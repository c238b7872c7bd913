import { useTranslation } from 'react-i18next'
import type { EventDetail } from '@/api/events'
import { Card } from '@/components/primitives/Card'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatDateTime } from '@/lib/dates'

type Props = { event: EventDetail }

export function EventTerms({ event }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <SectionLabel label={t('events.prizes')} />
      <Card>
        {event.prizes.map(({ rank, prize }) => (
          <ValueRow key={rank} label={t('events.prizeRank', { rank })} value={prize} />
        ))}
      </Card>
      <SectionLabel label={t('events.rules')} />
      <Card>
        <ValueRow label={t('events.form.metric')} value={t(`events.metrics.${event.metric}`)} />
        <ValueRow label={t('events.form.startAt')} value={formatDateTime(event.startAt)} />
        <ValueRow label={t('events.form.endAt')} value={formatDateTime(event.endAt)} />
        <Text variant="footnote" color="textSecondary" className="mt-2">
          {t('events.rulesDescription')}
        </Text>
      </Card>
    </>
  )
}
