import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import { Sheet } from '@/components/primitives/Sheet'
import { Text } from '@/components/primitives/Text'
import { useServices } from '@/services/services'
import { endSession } from '@/session/session'

export function SignOutButton() {
  const { t } = useTranslation()
  const { tokenStore } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button
        label={t('account.signOut')}
        icon="log-out"
        size="large"
        onPress={() => setIsConfirming(true)}
      />
      <Sheet
        title={t('account.signOutTitle')}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        footer={
          <Button
            label={t('account.signOutConfirm')}
            variant="accent"
            size="large"
            onPress={() => endSession(tokenStore)}
          />
        }
      >
        <Text color="textSecondary">{t('account.signOutDescription')}</Text>
      </Sheet>
    </>
  )
}
