import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { CostComparison } from '@/api/bonus-levels'
import { FormNumberField } from '@/components/features/common/FormFields'
import { Card } from '@/components/primitives/Card'
import { IconButton } from '@/components/primitives/IconButton'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import type { LevelForm } from './level-form'
import { useSimulation } from './SimulationProvider'

const FIELD_ROWS = [
  ['minDiamonds', 'minHours'],
  ['bonusIdr', 'minValidDays'],
] as const

function CreatorCount({ level }: { level: number }) {
  const { t } = useTranslation()
  const { comparison } = useSimulation()
  const findCount = (table: CostComparison['draft'] | undefined): number | undefined =>
    table?.levels.find((entry) => entry.level === level)?.creatorCount
  const count = findCount(comparison?.draft)
  const savedCount = findCount(comparison?.current) ?? 0
  if (count === undefined) return null
  return count === savedCount ? (
    <Text variant="footnote" color="textSecondary">
      {t('levels.creatorCount', { count })}
    </Text>
  ) : (
    <Text variant="footnoteStrong">{t('levels.changedCreatorCount', { count, savedCount })}</Text>
  )
}

type Props = { control: LevelForm['control']; index: number; onRemove: () => void }

export function LevelCard({ control, index, onRemove }: Props) {
  const { t } = useTranslation()
  const level = useWatch({ control, name: `levels.${index}.level`, exact: true })
  return (
    <Card variant="rows" className="gap-2 pb-4 pt-1">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="subtitle">
          {t('levels.level', { level })}
        </Text>
        <View className="flex-1">
          <CreatorCount level={level} />
        </View>
        <IconButton
          icon="trash-2"
          color="textSecondary"
          label={t('levels.remove', { level })}
          onPress={onRemove}
          className="-mr-3"
        />
      </View>
      {FIELD_ROWS.map((names) => (
        <View key={names[0]} className="flex-row gap-2">
          {names.map((name, columnIndex) => (
            <FormNumberField
              key={name}
              control={control}
              name={`levels.${index}.${name}`}
              label={t(`levels.fields.${name}`)}
              aria-label={t('levels.fieldOfLevel', { field: t(`levels.fields.${name}`), level })}
              isRupiah={name === 'bonusIdr'}
              className={columnIndex === 0 ? 'flex-1' : 'w-[36%]'}
            />
          ))}
        </View>
      ))}
    </Card>
  )
}

export function LevelCardSkeleton() {
  return (
    <Card className="gap-7">
      <Skeleton className="h-5 w-1/3" />
      {FIELD_ROWS.map(([name]) => (
        <View key={name} className="flex-row gap-2">
          <Skeleton className="h-12 flex-1" />
          <Skeleton className="h-12 w-[36%]" />
        </View>
      ))}
    </Card>
  )
}
