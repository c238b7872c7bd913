import { useTranslation } from 'react-i18next'
import type { CreatorStatus, Roster } from '@/api/creators'
import { Tabs } from '@/components/primitives/Tabs'
import { formatInteger } from '@/lib/format'

const STATUSES: CreatorStatus[] = ['active', 'inactive', 'left']

type Props = {
  counts: Roster['counts'] | undefined
  /** Undefined selects all creators. */
  value: CreatorStatus | undefined
  onChange: (status: CreatorStatus | undefined) => void
}

export function CreatorStatusTabs({ counts, value, onChange }: Props) {
  const { t } = useTranslation()
  const statusOptions = STATUSES.map((status) => {
    const label = t(`creators.status.${status}`)
    return {
      value: status,
      label: counts?.[status] ? `${label} · ${formatInteger(counts[status])}` : label,
    }
  })
  return (
    <Tabs
      options={[{ value: undefined, label: t('common.all') }, ...statusOptions]}
      value={value}
      onChange={onChange}
    />
  )
}
