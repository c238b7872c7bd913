import { useTranslation } from 'react-i18next'
import type { CreatorStatus } from '@/api/creators'
import { Badge } from '@/components/primitives/Badge'
import type { Tone } from '@/components/primitives/tones'

const STATUS_TONES: Record<CreatorStatus, Tone> = {
  active: 'success',
  inactive: 'warning',
  left: 'neutral',
}

type Props = { status: CreatorStatus }

export function CreatorStatusBadge({ status }: Props) {
  const { t } = useTranslation()
  return <Badge label={t(`creators.status.${status}`)} tone={STATUS_TONES[status]} />
}
