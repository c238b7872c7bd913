import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/primitives/Card'
import { Icon } from '@/components/primitives/Icon'
import { IconButton } from '@/components/primitives/IconButton'
import { Select } from '@/components/primitives/Select'
import { Text } from '@/components/primitives/Text'
import { useOwner } from '@/hooks/account'
import { formatMonth, shiftMonth } from '@/lib/dates'

const DEFAULT_MONTH_COUNT = 24

type Props = {
  month: string
  onChange: (month: string) => void
  /** Extends the range, which is otherwise the last 24 months, to include these. */
  includedMonths?: string[]
  /** Returns a note for a month in the picker, such as "No report". */
  describeMonth?: (month: string) => string | undefined
}

/** Returns every month from the latest of `months` back to the earliest. */
function listMonthsSpanning(months: string[]): string[] {
  const earliest = months.reduce((first, second) => (first < second ? first : second))
  const latest = months.reduce((first, second) => (first > second ? first : second))
  const range = []
  for (let month = latest; month >= earliest; month = shiftMonth(month, -1)) range.push(month)
  return range
}

export function MonthSwitcher({ month, onChange, includedMonths = [], describeMonth }: Props) {
  const { t } = useTranslation()
  const { currentMonth } = useOwner().agency
  const months = listMonthsSpanning([
    month,
    currentMonth,
    shiftMonth(currentMonth, 1 - DEFAULT_MONTH_COUNT),
    ...includedMonths,
  ])
  const options = months.map((value) => ({
    value,
    label: [formatMonth(value), describeMonth?.(value)].filter(Boolean).join(' · '),
  }))
  return (
    <Card variant="flush" className="flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t('recaps.month.previous')}
        isDisabled={month === months.at(-1)}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Select
        label={t('recaps.month.label')}
        options={options}
        value={month}
        onChange={onChange}
        className="flex-1"
      >
        <View className="min-h-touch flex-row items-center justify-center gap-1.5">
          <Text variant="subtitle" numberOfLines={1} className="shrink">
            {formatMonth(month)}
          </Text>
          <Icon name="chevron-down" size="small" color="textSecondary" />
        </View>
      </Select>
      <IconButton
        icon="chevron-right"
        label={t('recaps.month.next')}
        isDisabled={month === months[0]}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Card>
  )
}
