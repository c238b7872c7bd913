import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState } from 'react'
import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import { Sheet } from '@/components/primitives/Sheet'
import { Text } from '@/components/primitives/Text'

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  /** Set if input outside the form's fields has changed. */
  hasOtherChanges?: boolean
}

/** Asks before leaving a changed form. After saving, call `replaceWith` or `closeForm`. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
  hasOtherChanges = false,
}: Props<Values, Output>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isDirty } = useFormState({ control })
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(isDirty || hasOtherChanges, ({ data: { action } }) => {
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
