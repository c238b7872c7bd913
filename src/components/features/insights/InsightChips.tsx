import { useTranslation } from 'react-i18next'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { useInsightSummary } from '@/hooks/insights'
import { formatInteger } from '@/lib/format'
import { parseInsightKind } from './insight-kinds'

type Props = { value: string | undefined; onChange: (kind: string | undefined) => void }

/** The insight filters that have creators. Pressing the selected one clears the filter. */
export function InsightChips({ value, onChange }: Props) {
  const { t } = useTranslation()
  const summary = useInsightSummary().data
  const selectedKind = value === undefined ? undefined : parseInsightKind(value)
  const options = (summary?.counts ?? []).map(({ kind, count }) => {
    const label = t(`insights.kinds.${kind}.label`)
    return {
      value: kind,
      label: kind === 'top_earner' ? label : `${label} · ${formatInteger(count)}`,
    }
  })
  // The selected filter stays visible when it has no creators, so that it can be cleared.
  if (selectedKind && !options.some((option) => option.value === selectedKind)) {
    options.unshift({ value: selectedKind, label: t(`insights.kinds.${selectedKind}.label`) })
  }
  if (options.length === 0) return null
  return (
    <ChipGroup
      // The selected chip moves when the counts arrive, and only a new layout scrolls to it.
      key={summary ? 'loaded' : 'loading'}
      label={t('insights.title')}
      options={options}
      value={selectedKind}
      onChange={(kind) => onChange(kind === selectedKind ? undefined : kind)}
    />
  )
}
