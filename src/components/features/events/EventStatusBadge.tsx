import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { EventStatus } from '@/api/events'
import { Badge } from '@/components/primitives/Badge'
import { Text } from '@/components/primitives/Text'

type Props = { status: EventStatus }

export function EventStatusBadge({ status }: Props) {
  const { t } = useTranslation()
  const label = t(`events.statuses.${status}`)
  if (status !== 'running') {
    return <Badge tone={status === 'scheduled' ? 'warning' : 'neutral'} label={label} />
  }
  return (
    <View className="flex-row items-center gap-1 rounded bg-accentSurface px-1.5 py-0.5">
      <View className="size-1.5 rounded-full bg-accent" />
      <Text variant="badge" color="accent">
        {label}
      </Text>
    </View>
  )
}
