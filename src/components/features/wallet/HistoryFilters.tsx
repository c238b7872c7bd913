import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { TransactionFilters } from '@/api/wallet'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { Icon } from '@/components/primitives/Icon'
import type { ChoiceProps } from '@/components/primitives/option'
import { Select } from '@/components/primitives/Select'
import { Text } from '@/components/primitives/Text'
import { useOwner } from '@/hooks/account'
import { formatMonth } from '@/lib/dates'
import { listRecentMonths } from '@/lib/months'

const TYPES = [
  'topup',
  'withdrawal',
  'campaign',
  'promotion',
  'settlement',
  'owner_payout',
] as const
const STATUSES = ['success', 'pending', 'failed'] as const
const MONTH_COUNT = 24
const ALL = 'all'

type FilterSelectProps<Value> = ChoiceProps<Value | undefined> & { label: string }

/** An option whose value is `undefined` turns the filter off. */
function FilterSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>) {
  const color = value === undefined ? 'textSecondary' : 'accent'
  return (
    <Select
      label={label}
      options={options.map((option) => ({ ...option, value: option.value ?? ALL }))}
      value={value ?? ALL}
      onChange={(selected) => onChange(options.find((option) => option.value === selected)?.value)}
    >
      <View className="min-h-touch flex-row items-center gap-1">
        <Text variant="footnoteStrong" color={color}>
          {options.find((option) => option.value === value)?.label}
        </Text>
        <Icon name="chevron-down" size="small" color={color} />
      </View>
    </Select>
  )
}

type Props = { filters: TransactionFilters; onChange: (filters: TransactionFilters) => void }

export function HistoryFilters({ filters, onChange }: Props) {
  const { t } = useTranslation()
  const { currentMonth } = useOwner().agency
  const recentMonths = listRecentMonths(currentMonth, MONTH_COUNT)
  const months = [...new Set([...recentMonths, filters.month ?? currentMonth])]
  return (
    <View className="-mb-3">
      <ChipGroup
        label={t('wallet.filters.type')}
        options={[
          { value: undefined, label: t('common.all') },
          ...TYPES.map((value) => ({ value, label: t(`wallet.filters.types.${value}`) })),
        ]}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      <View className="mt-1 flex-row flex-wrap gap-x-5">
        <FilterSelect
          label={t('wallet.filters.month')}
          options={[
            { value: undefined, label: t('wallet.filters.allMonths') },
            ...months.map((value) => ({ value, label: formatMonth(value) })),
          ]}
          value={filters.month}
          onChange={(month) => onChange({ ...filters, month })}
        />
        <FilterSelect
          label={t('wallet.filters.status')}
          options={[
            { value: undefined, label: t('wallet.filters.allStatuses') },
            ...STATUSES.map((value) => ({ value, label: t(`wallet.statuses.${value}`) })),
          ]}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
      </View>
    </View>
  )
}
