import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { CreatorProfile } from '@/api/creators'
import { Avatar } from '@/components/primitives/Avatar'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { Notice } from '@/components/primitives/Notice'
import { Text } from '@/components/primitives/Text'
import { formatDate } from '@/lib/dates'
import { formatRupiah } from '@/lib/format'
import { CreatorStatusBadge } from './CreatorStatusBadge'

type Props = { profile: CreatorProfile }

/** Who the creator is, and what they can withdraw. */
export function CreatorHeadline({ profile }: Props) {
  const { t } = useTranslation()
  const { aliases, bankLabel, overpaidIdr } = profile
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={profile.displayName} size="large" />
        <View className="flex-1">
          <Text role="heading" variant="subtitle">
            {profile.displayName}
          </Text>
          <Text variant="footnote" color="textSecondary" selectable>{`@${profile.handle}`}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="footnote" color="textSecondary">
              {t('creators.profile.joined', { date: formatDate(profile.joinedAt) })}
            </Text>
            <CreatorStatusBadge status={profile.status} />
          </View>
          {aliases.length > 0 && (
            <Text variant="footnote" color="textSecondary">
              {t('creators.profile.aliases', {
                handles: aliases.map((alias) => `@${alias}`).join(', '),
              })}
            </Text>
          )}
        </View>
      </View>
      <Card variant="inverse">
        <Text variant="overline" color="inverseTextSecondary" className="mb-1">
          {t('creators.profile.availableNet')}
        </Text>
        <Figure
          value={formatRupiah(overpaidIdr > 0 ? 0 : profile.availableNetIdr)}
          color="inverseText"
        />
        {bankLabel ? (
          <Text variant="footnote" color="inverseTextSecondary">
            {t('creators.profile.payoutAccount', { bankLabel })}
          </Text>
        ) : null}
      </Card>
      {overpaidIdr > 0 && (
        <Notice
          tone="accent"
          message={t('creators.profile.overpaid', { amountIdr: overpaidIdr })}
        />
      )}
    </>
  )
}
