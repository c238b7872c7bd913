import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Application } from '@/api/recruiting'
import { AvatarCardsSkeleton } from '@/components/features/common/AvatarCardsSkeleton'
import { Avatar } from '@/components/primitives/Avatar'
import { Badge } from '@/components/primitives/Badge'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { IconButton } from '@/components/primitives/IconButton'
import { ListRow } from '@/components/primitives/ListRow'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { useDeviceActions } from '@/hooks/useDeviceActions'
import { formatRecentTime } from '@/lib/dates'
import { useIsOffline } from '@/stores/connectivity'

type Props = { application: Application; onDelete: () => void }

export function ApplicantCard({ application, onDelete }: Props) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const { openInOtherApp } = useDeviceActions()
  const { name, handle, phone, message, isReferred, createdAt } = application
  return (
    <Card variant="rows" className="pb-4">
      <ListRow
        title={name}
        description={`@${handle} · ${formatRecentTime(createdAt)}`}
        leading={<Avatar name={name} />}
        trailing={
          <IconButton
            icon="trash-2"
            color="textSecondary"
            label={t('recruiting.applicants.deleteOf', { name })}
            isDisabled={isOffline}
            onPress={onDelete}
            className="-mr-3"
          />
        }
      />
      <View className="gap-3">
        {message ? <Text>{message}</Text> : null}
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="numeric" color="textSecondary" selectable>
            {phone}
          </Text>
          {isReferred && <Badge label={t('recruiting.applicants.referred')} tone="success" />}
        </View>
        <View className="flex-row gap-2">
          <Button
            label={t('recruiting.applicants.call')}
            accessibilityLabel={`${t('recruiting.applicants.call')} ${name}`}
            icon="phone"
            onPress={() => openInOtherApp(`tel:${phone}`)}
            className="grow"
          />
          <Button
            label="WhatsApp"
            accessibilityLabel={`WhatsApp ${name}`}
            icon="message-circle"
            variant="solid"
            onPress={() => openInOtherApp(`https://wa.me/${phone.replace('+', '')}`)}
            className="shrink grow"
          />
        </View>
      </View>
    </Card>
  )
}

export function ApplicantCardsSkeleton() {
  return (
    <AvatarCardsSkeleton>
      <Skeleton className="h-4" />
      <View className="flex-row gap-2">
        <Skeleton className="h-11 flex-1" />
        <Skeleton className="h-11 flex-1" />
      </View>
    </AvatarCardsSkeleton>
  )
}
