import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { CreatorMonth } from '@/api/creators'
import { MonthBarChart } from '@/components/features/charts/MonthBarChart'
import { QueryContent } from '@/components/features/common/QueryContent'
import { describeRecapState } from '@/components/features/recaps/describe-recap-state'
import { LevelBadge } from '@/components/features/recaps/LevelBadge'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { useCreatorMonths } from '@/hooks/creators'
import { formatMonth } from '@/lib/dates'
import { formatHours, formatRupiah } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'

const COLLAPSED_MONTH_COUNT = 3

type Props = { creatorId: string }

function HistoryRow({ creatorId, figures }: Props & { figures: CreatorMonth }) {
  const { t } = useTranslation()
  const { month, diamonds } = figures
  return (
    <ListRow
      title={formatMonth(month, 'short')}
      titleAccessory={<LevelBadge level={figures.levelReached} />}
      description={t('creators.history.performance', {
        diamonds,
        hours: formatHours(figures.liveMinutes),
      })}
      value={formatRupiah(figures.netIdr)}
      valueCaption={describeRecapState(t, figures)}
      onPress={() => navigateTo('CreatorBonus', { month, creatorId })}
    />
  )
}

export function CreatorHistory({ creatorId }: Props) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const query = useCreatorMonths(creatorId)

  function showEarlierMonths(): void {
    if (isExpanded) void query.fetchNextPage()
    else setIsExpanded(true)
  }

  function renderMonths(months: CreatorMonth[]) {
    if (months.length === 0) {
      return (
        <EmptyState
          icon="bar-chart-2"
          title={t('creators.history.emptyTitle')}
          description={t('creators.history.emptyDescription')}
        />
      )
    }
    const shownMonths = isExpanded ? months : months.slice(0, COLLAPSED_MONTH_COUNT)
    return (
      <>
        <MonthBarChart months={months} />
        <SectionLabel label={t('creators.history.title')} />
        <RowGroup>
          {shownMonths.map((figures) => (
            <HistoryRow key={figures.month} creatorId={creatorId} figures={figures} />
          ))}
          {(shownMonths.length < months.length || query.hasNextPage) && (
            <Button
              variant="link"
              label={t('creators.history.showEarlier')}
              isLoading={query.isFetchingNextPage}
              onPress={showEarlierMonths}
            />
          )}
        </RowGroup>
      </>
    )
  }

  return (
    <QueryContent query={query} skeleton={<CardSkeleton lineCount={4} />}>
      {renderMonths}
    </QueryContent>
  )
}
