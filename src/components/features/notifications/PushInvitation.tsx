import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { Text } from '@/components/primitives/Text'
import { usePushPermission } from '@/hooks/push'
import { usePushInvitationStore } from '@/stores/push'

/** Explains push before the system's dialog, which iOS shows only once. */
export function PushInvitation() {
  const { t } = useTranslation()
  const { permission, changePermission } = usePushPermission()
  const isDismissed = usePushInvitationStore((state) => state.isDismissed)
  if (permission !== 'requestable' || isDismissed) return null

  const dismissInvitation = (): void => void usePushInvitationStore.setState({ isDismissed: true })

  async function acceptInvitation(): Promise<void> {
    await changePermission()
    dismissInvitation()
  }

  return (
    <Card className="gap-1">
      <Text role="heading" variant="subtitle">
        {t('notifications.push.invitationTitle')}
      </Text>
      <Text color="textSecondary">{t('notifications.push.invitationDescription')}</Text>
      <View className="mt-2 flex-row gap-2">
        <Button
          label={t('notifications.push.notNow')}
          className="flex-1"
          onPress={dismissInvitation}
        />
        <Button
          label={t('notifications.push.turnOn')}
          variant="solid"
          icon="bell"
          className="flex-1"
          onPress={acceptInvitation}
        />
      </View>
    </Card>
  )
}
