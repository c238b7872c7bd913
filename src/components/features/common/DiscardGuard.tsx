import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import { Sheet } from '@/components/primitives/Sheet'
import { Text } from '@/components/primitives/Text'

type Props = { hasChanges: boolean }

/** Asks before leaving a changed form. After saving, call `replaceWith` or `closeForm`. */
export function DiscardGuard({ hasChanges }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'REPLACE' || action.type === 'POP_TO') navigation.dispatch(action)
    else setBlockedAction(action)
  })

  function discardChanges(): void {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  return (
    <Sheet
      title={t('common.discard.title')}
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      footer={
        <>
          <Button
            label={t('common.discard.keep')}
            variant="solid"
            size="large"
            onPress={() => setBlockedAction(null)}
          />
          <Button label={t('common.discard.confirm')} size="large" onPress={discardChanges} />
        </>
      }
    >
      <Text color="textSecondary">{t('common.discard.description')}</Text>
    </Sheet>
  )
}
