import { useFieldArray, type UseFormGetValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FormNumberField, FormTextField } from '@/components/features/common/FormFields'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { IconButton } from '@/components/primitives/IconButton'
import { Text } from '@/components/primitives/Text'
import { EVENT_LIMITS, type EventFormControl, type EventFormValues } from './event-form'

type Props = { control: EventFormControl; getValues: UseFormGetValues<EventFormValues> }

export function PrizeTierFields({ control, getValues }: Props) {
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({ control, name: 'prizes' })

  function addTier(): void {
    const usedRanks = getValues('prizes').map(({ rank }) => rank)
    let rank = 1
    while (usedRanks.includes(rank)) rank++
    append({ rank, prize: '' }, { focusName: `prizes.${fields.length}.prize` })
  }

  return (
    <Card className="gap-3">
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row items-start gap-2">
          <FormNumberField
            control={control}
            name={`prizes.${index}.rank`}
            label={t('events.form.rank')}
            className="w-[76px]"
          />
          <FormTextField
            control={control}
            name={`prizes.${index}.prize`}
            label={t('events.form.prize')}
            placeholder={t('events.form.prizePlaceholder')}
            maxLength={EVENT_LIMITS['prizes.prize'].maxLength}
            className="flex-1"
          />
          {fields.length > EVENT_LIMITS.prizes.minItems && (
            <IconButton
              icon="x"
              label={t('events.form.removePrize', { number: index + 1 })}
              className="-ml-2 -mr-3 mt-[22px]"
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
      {fields.length < EVENT_LIMITS.prizes.maxItems && (
        <Button label={t('events.form.addPrize')} icon="plus" onPress={addTier} />
      )}
      <Text variant="footnote" color="textSecondary">
        {t('events.form.prizesHint')}
      </Text>
    </Card>
  )
}
