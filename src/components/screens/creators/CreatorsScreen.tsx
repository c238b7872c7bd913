import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { CreatorSort, CreatorStatus } from '@/api/creators'
import { CreatorRow } from '@/components/features/creators/CreatorRow'
import { CreatorStatusTabs } from '@/components/features/creators/CreatorStatusTabs'
import { InactiveUgcNotice } from '@/components/features/creators/InactiveUgcNotice'
import { NoCreatorsFound } from '@/components/features/creators/NoCreatorsFound'
import { NoCreatorsYet } from '@/components/features/creators/NoCreatorsYet'
import { InsightChips } from '@/components/features/insights/InsightChips'
import { SortSelect } from '@/components/features/recaps/SortSelect'
import { SearchField } from '@/components/primitives/SearchField'
import { InsightCreatorList } from '@/components/sections/InsightCreatorList'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useCreators, useRoster } from '@/hooks/creators'
import { formatMonth } from '@/lib/dates'
import type { ScreenProps } from '@/navigation/types'

const SORTS: CreatorSort[] = ['diamonds', 'name']

export function CreatorsScreen({ route, navigation }: ScreenProps<'Creators'>) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const [selectedStatus, setSelectedStatus] = useState<CreatorStatus>()
  const [sort, setSort] = useState<CreatorSort>('diamonds')
  // An insight applies to all statuses, and a search takes precedence over it.
  const insight = route.params?.insight
  const status = insight ? undefined : selectedStatus
  const showsInsight = insight !== undefined && search === ''
  const creators = useCreators({ search: search || undefined, status, sort })
  const roster = useRoster().data

  function selectStatus(newStatus: CreatorStatus | undefined): void {
    setSelectedStatus(newStatus)
    navigation.setParams({ insight: undefined })
  }

  function getListLabel(): string {
    if (!roster) return t('recaps.sort.diamonds')
    if (!roster.month) return t('creators.noReportYet')
    const label = t('creators.diamondsOfMonth', { month: formatMonth(roster.month, 'short') })
    return roster.isProvisional ? `${label} · ${t('common.provisional')}` : label
  }

  return (
    <ScreenFrame title={t('common.menu.Creators')} query={creators}>
      <View className="gap-3 px-4 pb-3">
        <View>
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <SearchField key={insight} label={t('creators.search')} onSearch={setSearch} />
            </View>
            {!showsInsight && <SortSelect sorts={SORTS} value={sort} onChange={setSort} />}
          </View>
          <CreatorStatusTabs counts={roster?.counts} value={status} onChange={selectStatus} />
        </View>
        {search === '' && status === undefined && (
          <InsightChips
            value={insight}
            onChange={(kind) => navigation.setParams({ insight: kind })}
          />
        )}
      </View>
      {showsInsight ? (
        <InsightCreatorList key={insight} kind={insight} />
      ) : (
        <PagedList
          // A new filter or order starts at the top of the list.
          key={[search, status, sort].join()}
          query={creators}
          header={status === 'inactive' && roster && <InactiveUgcNotice roster={roster} />}
          getKey={(creator) => creator.id}
          getSectionLabel={getListLabel}
          renderItem={(creator) => <CreatorRow creator={creator} />}
          empty={search || status ? <NoCreatorsFound search={search} /> : <NoCreatorsYet />}
        />
      )}
    </ScreenFrame>
  )
}
