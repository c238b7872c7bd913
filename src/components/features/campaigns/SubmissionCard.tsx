import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Submission } from '@/api/campaigns'
import { AvatarCardsSkeleton } from '@/components/features/common/AvatarCardsSkeleton'
import { Avatar } from '@/components/primitives/Avatar'
import { Card } from '@/components/primitives/Card'
import { CheckMark } from '@/components/primitives/CheckMark'
import { Icon } from '@/components/primitives/Icon'
import { ListRow } from '@/components/primitives/ListRow'
import { Pressable } from '@/components/primitives/Pressable'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { useBrowser } from '@/hooks/useBrowser'
import { formatRecentTime } from '@/lib/dates'

type Props = {
  submission: Submission
  /** Makes the creator's row a checkbox. */
  selection?: { isSelected: boolean; onToggle: () => void }
  actions?: ReactNode
}

export function SubmissionCard({ submission, selection, actions }: Props) {
  const { t } = useTranslation()
  const { openUrl } = useBrowser()
  const { displayName: name, contentUrl, reason } = submission
  const creatorRow = (
    <ListRow
      title={name}
      description={`@${submission.handle} · ${formatRecentTime(submission.submittedAt)}`}
      leading={<Avatar name={name} />}
      trailing={selection && <CheckMark isChecked={selection.isSelected} />}
    />
  )
  return (
    <Card variant="rows" className="pb-4">
      {selection ? (
        <Pressable
          role="checkbox"
          label={name}
          aria-checked={selection.isSelected}
          onPress={selection.onToggle}
        >
          {creatorRow}
        </Pressable>
      ) : (
        creatorRow
      )}
      <View className="gap-2">
        <Pressable
          role="link"
          label={t('campaigns.review.previewOf', { name })}
          onPress={() => openUrl(contentUrl)}
          className="min-h-touch flex-row items-center gap-2 rounded bg-surfaceMuted px-3"
        >
          <Text variant="footnoteStrong">{t('campaigns.review.preview')}</Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1} className="flex-1">
            {contentUrl.replace('https://', '')}
          </Text>
          <Icon name="external-link" />
        </Pressable>
        {reason ? (
          <Text variant="footnote" color="accent">
            {submission.isExpired ? t('campaigns.review.expired') : reason}
          </Text>
        ) : null}
        {actions}
      </View>
    </Card>
  )
}

export function SubmissionCardsSkeleton() {
  return (
    <AvatarCardsSkeleton>
      <Skeleton className="h-11" />
    </AvatarCardsSkeleton>
  )
}
