import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Text } from '@/components/primitives/Text'
import { MAX_LEVEL_COUNT, type LevelForm } from './level-form'
import { LevelCard } from './LevelCard'
import { SimulationCard } from './SimulationCard'

type Props = { form: LevelForm }

export function LevelTable({ form: { control, getValues, setValue } }: Props) {
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({ control, name: 'levels' })

  function addLevel(): void {
    const { level = 0, minHours = null, minValidDays = 0 } = getValues('levels').at(-1) ?? {}
    append(
      { level: level + 1, minDiamonds: null, minHours, minValidDays, bonusIdr: null },
      { focusName: `levels.${fields.length}.minDiamonds` },
    )
  }

  function removeLevel(removedIndex: number): void {
    getValues('levels').forEach(({ level }, index) => {
      if (index > removedIndex) setValue(`levels.${index}.level`, level - 1)
    })
    remove(removedIndex)
  }

  if (fields.length === 0) {
    return (
      <EmptyState
        icon="award"
        title={t('levels.emptyTitle')}
        description={t('levels.emptyDescription')}
      >
        <Button label={t('levels.addFirst')} icon="plus" variant="solid" onPress={addLevel} />
      </EmptyState>
    )
  }
  return (
    <>
      <SimulationCard />
      <Text variant="footnote" color="textSecondary">
        {t('levels.rule')}
      </Text>
      {fields.map(({ id }, index) => (
        <LevelCard key={id} control={control} index={index} onRemove={() => removeLevel(index)} />
      ))}
      {fields.length < MAX_LEVEL_COUNT ? (
        <Button label={t('levels.add')} icon="plus" onPress={addLevel} />
      ) : (
        <Text variant="footnote" color="textSecondary" className="text-center">
          {t('levels.full', { maxCount: MAX_LEVEL_COUNT })}
        </Text>
      )}
    </>
  )
}
