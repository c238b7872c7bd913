import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import type { Prospect } from '@/api/recruiting'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Avatar } from '@/components/primitives/Avatar'
import { Badge } from '@/components/primitives/Badge'
import { ListRow } from '@/components/primitives/ListRow'
import { Text } from '@/components/primitives/Text'
import type { Write } from '@/hooks/useWrite'
import { formatDate } from '@/lib/dates'
import { CATEGORY_ICONS } from './prospect-options'

/** On a narrower screen the category icon is left out, so that each detail line fits. */
const MIN_WIDTH_FOR_ICON = 360

type Props = { prospect: Prospect; invite: Write<Prospect, { invitedAt: string }> }

export function ProspectRow({ prospect, invite }: Props) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const { maskedHandle, maskedContact, category, followerBand, city } = prospect
  const isLatestInvite = invite.input?.id === prospect.id
  // The write's result covers the time until the list has refetched.
  const invitedAt = prospect.invitedAt ?? (isLatestInvite ? invite.result?.invitedAt : undefined)
  const audience = `${t(`recruiting.categories.${category}`)} · ${t(`recruiting.bands.${followerBand}`)}`
  return (
    <ListRow
      title={maskedHandle}
      description={`${audience}\n${[city, maskedContact].filter(Boolean).join(' · ')}`}
      descriptionLineCount={4}
      leading={
        width / fontScale >= MIN_WIDTH_FOR_ICON && <Avatar icon={CATEGORY_ICONS[category]} />
      }
      trailing={
        invitedAt ? (
          <View className="items-end gap-1">
            <Badge label={t('recruiting.tabs.invited')} tone="success" />
            <Text variant="footnote" color="textSecondary">
              {formatDate(invitedAt)}
            </Text>
          </View>
        ) : (
          <WriteButton
            label={t('recruiting.talent.invite')}
            accessibilityLabel={`${t('recruiting.talent.invite')} ${maskedHandle}`}
            isLoading={isLatestInvite && invite.isPending}
            onPress={() => invite.submit(prospect)}
          />
        )
      }
    />
  )
}
