import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Prospect } from '@/api/recruiting'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Badge } from '@/components/primitives/Badge'
import { Text } from '@/components/primitives/Text'
import { useInviteProspect } from '@/hooks/recruiting'
import { formatDate } from '@/lib/dates'

type Props = { prospect: Prospect }

/** Has its own write, so that invites run concurrently. In a recycled row, key it by `prospect.id`. */
export function InviteAction({ prospect }: Props) {
  const { t } = useTranslation()
  const invite = useInviteProspect()
  // The write's result covers the time until the list has refetched.
  const invitedAt = prospect.invitedAt ?? invite.result?.invitedAt
  if (invitedAt) {
    return (
      <View className="items-end gap-1">
        <Badge label={t('recruiting.tabs.invited')} tone="success" />
        <Text variant="footnote" color="textSecondary">
          {formatDate(invitedAt)}
        </Text>
      </View>
    )
  }
  return (
    <WriteButton
      label={t('recruiting.talent.invite')}
      accessibilityLabel={`${t('recruiting.talent.invite')} ${prospect.maskedHandle}`}
      isLoading={invite.isPending}
      onPress={() => invite.submit(prospect)}
    />
  )
}
