import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { Card } from '@/components/primitives/Card'
import { Divider } from '@/components/primitives/Divider'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useInboxItem } from '@/hooks/notifications'
import { formatDateTime } from '@/lib/dates'
import type { ScreenProps } from '@/navigation/types'

export function NotificationDetailScreen({ route }: ScreenProps<'NotificationDetail'>) {
  const { t } = useTranslation()
  const query = useInboxItem(route.params.id)
  return (
    <ScrollingScreen title={t('notifications.detailTitle')} query={query}>
      <QueryContent query={query} skeleton={<CardSkeleton lineCount={5} />}>
        {({ kind, title, body, createdAt }) => (
          <Card className="gap-2">
            <Text variant="overline">
              {t(`notifications.kinds.${kind}`)} · {formatDateTime(createdAt)}
            </Text>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Divider className="my-1" />
            <Text selectable>{body}</Text>
          </Card>
        )}
      </QueryContent>
    </ScrollingScreen>
  )
}
