import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/primitives/Avatar'
import { Icon } from '@/components/primitives/Icon'
import { ListRow } from '@/components/primitives/ListRow'
import { Select } from '@/components/primitives/Select'
import { Spinner } from '@/components/primitives/Spinner'
import { useOwner } from '@/hooks/account'
import { formatMonth } from '@/lib/dates'
import { listRecentMonths } from '@/lib/months'

const MONTH_COUNT = 36
const AUTOMATIC = 'automatic'

type Props = {
  /** If undefined, the server takes the month from the file. */
  month: string | undefined
  description: string
  /** Without it, the month is shown but cannot be changed. */
  onChange?: (month: string | undefined) => void
  offersAutomatic?: boolean
  isLoading?: boolean
}

export function ReportMonthRow({
  month,
  description,
  onChange,
  offersAutomatic,
  isLoading,
}: Props) {
  const { t } = useTranslation()
  const { currentMonth } = useOwner().agency
  const getLabel = (value: string): string =>
    value === AUTOMATIC ? t('reports.month.automatic') : formatMonth(value)
  const selectedValue = month ?? AUTOMATIC
  const row = (
    <ListRow
      leading={<Avatar icon="calendar" />}
      title={getLabel(selectedValue)}
      description={description}
      trailing={isLoading ? <Spinner /> : onChange && <Icon name="chevron-down" />}
    />
  )
  if (!onChange) return row

  const months = listRecentMonths(currentMonth, MONTH_COUNT)
  const values = new Set([...(offersAutomatic ? [AUTOMATIC] : []), ...months, selectedValue])
  return (
    <Select
      label={t('reports.month.label')}
      description={description}
      options={[...values].map((value) => ({ value, label: getLabel(value) }))}
      value={selectedValue}
      onChange={(value) => onChange(value === AUTOMATIC ? undefined : value)}
    >
      {row}
    </Select>
  )
}
