import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { EventDetail } from '@/api/events'
import { Card } from '@/components/primitives/Card'
import { Text } from '@/components/primitives/Text'
import { useSecondsUntil } from '@/hooks/useSecondsUntil'
import { formatDateTime } from '@/lib/dates'
import { formatRemainingTime } from './event-format'
import { EventStatusBadge } from './EventStatusBadge'

type Props = {
  event: EventDetail
  /** The phone's time when `event` arrived. It corrects the countdown for a wrong phone clock. */
  receivedAt: number
}

function useSecondsUntilServerTime(instant: string, { event, receivedAt }: Props): number {
  return useSecondsUntil(receivedAt + Date.parse(instant) - Date.parse(event.serverTime))
}

function StartCountdown(props: Props) {
  const { t } = useTranslation()
  const seconds = useSecondsUntilServerTime(props.event.startAt, props)
  return (
    <Card variant="inverse" className="gap-1">
      <Text variant="overline" color="inverseTextSecondary">
        {t('events.startsIn')}
      </Text>
      <Text role="timer" variant="amount" color="inverseText">
        {formatRemainingTime(seconds)}
      </Text>
      <Text variant="footnote" color="inverseTextSecondary">
        {t(`events.goals.${props.event.metric}`)} · {formatDateTime(props.event.startAt)}
      </Text>
    </Card>
  )
}

function EndCountdown(props: Props) {
  const { t } = useTranslation()
  const { status, metric, endAt } = props.event
  const seconds = useSecondsUntilServerTime(endAt, props)
  const timeText =
    status === 'running' && seconds > 0
      ? t('events.endsIn', { time: formatRemainingTime(seconds) })
      : t('events.endedAt', { time: formatDateTime(endAt) })
  return (
    <View className="flex-row items-center gap-3">
      <EventStatusBadge status={status} />
      <Text role="timer" variant="overline" className="flex-1 text-right">
        {t(`events.metrics.${metric}`)} · {timeText}
      </Text>
    </View>
  )
}

export function EventCountdown(props: Props) {
  return props.event.status === 'scheduled' ? (
    <StartCountdown {...props} />
  ) : (
    <EndCountdown {...props} />
  )
}
