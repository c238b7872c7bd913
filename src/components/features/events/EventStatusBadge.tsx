import { useTranslation } from 'react-i18next'
import type { EventStatus } from '@/api/events'
import { Badge } from '@/components/primitives/Badge'
import type { Tone } from '@/components/primitives/tones'

const TONES: Record<EventStatus, Tone> = {
  scheduled: 'warning',
  running: 'accent',
  finished: 'neutral',
}

type Props = { status: EventStatus }

export function EventStatusBadge({ status }: Props) {
  const { t } = useTranslation()
  return <Badge tone={TONES[status]} label={t(`events.statuses.${status}`)} />
}
