import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/primitives/Avatar'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { ListRow } from '@/components/primitives/ListRow'
import { usePushPermission } from '@/hooks/push'

export function PushPermissionCard() {
  const { t } = useTranslation()
  const { permission, changePermission } = usePushPermission()
  if (!permission) return null
  const isGranted = permission === 'granted'
  return (
    <Card variant="rows">
      <ListRow
        leading={
          <Avatar icon={isGranted ? 'bell' : 'bell-off'} tone={isGranted ? 'success' : 'warning'} />
        }
        title={t(isGranted ? 'notifications.push.on' : 'notifications.push.off')}
        description={t(`notifications.push.descriptions.${permission}`)}
        descriptionLineCount={4}
        onPress={isGranted ? changePermission : undefined}
      />
      {!isGranted && (
        <Button
          label={t(
            permission === 'blocked'
              ? 'notifications.push.openSettings'
              : 'notifications.push.turnOn',
          )}
          className="mb-4"
          onPress={changePermission}
        />
      )}
    </Card>
  )
}
