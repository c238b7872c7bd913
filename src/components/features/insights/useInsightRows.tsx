import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/primitives/Avatar'
import { ListRow } from '@/components/primitives/ListRow'
import { useInsightSummary } from '@/hooks/insights'
import { formatDecimal } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'
import { INSIGHT_APPEARANCES } from './insight-kinds'

/** One row for each kind of insight that has creators, for a `RowGroup`. None shows an amount. */
export function useInsightRows(): ReactElement[] {
  const { t } = useTranslation()
  const summary = useInsightSummary().data
  const sharePct = formatDecimal(summary?.topEarnerSharePct ?? 0)
  return (summary?.counts ?? []).map(({ kind, count }) => (
    <ListRow
      key={kind}
      leading={<Avatar {...INSIGHT_APPEARANCES[kind]} />}
      title={t(`insights.kinds.${kind}.title`, { count, sharePct })}
      description={t(`insights.kinds.${kind}.caption`)}
      onPress={() => navigateTo('Creators', { insight: kind })}
    />
  ))
}
