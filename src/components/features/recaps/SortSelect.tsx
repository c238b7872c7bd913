import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { RecapSort } from '@/api/recaps'
import { Icon } from '@/components/primitives/Icon'
import { Select } from '@/components/primitives/Select'
import { Text } from '@/components/primitives/Text'

type Props<Sort> = { sorts: Sort[]; value: Sort; onChange: (sort: Sort) => void }

export function SortSelect<Sort extends RecapSort>({ sorts, value, onChange }: Props<Sort>) {
  const { t } = useTranslation()
  const getLabel = (sort: RecapSort): string => t(`recaps.sort.${sort}`)
  const options = sorts.map((sort) => ({ value: sort, label: getLabel(sort) }))
  return (
    <Select label={t('recaps.sort.label')} options={options} value={value} onChange={onChange}>
      <View className="min-h-12 flex-row items-center gap-1.5 rounded border border-borderStrong bg-surface px-3">
        <Icon name={value === 'name' ? 'arrow-up' : 'arrow-down'} size="small" />
        <Text variant="footnoteStrong">{getLabel(value)}</Text>
      </View>
    </Select>
  )
}
