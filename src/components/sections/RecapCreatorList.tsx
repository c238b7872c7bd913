import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Recap, RecapSort } from '@/api/recaps'
import { NoCreatorsFound } from '@/components/features/creators/NoCreatorsFound'
import { RecapCreatorRow } from '@/components/features/recaps/RecapCreatorRow'
import { RecapSummary } from '@/components/features/recaps/RecapSummary'
import { SortSelect } from '@/components/features/recaps/SortSelect'
import { Button } from '@/components/primitives/Button'
import { Icon } from '@/components/primitives/Icon'
import { Pressable } from '@/components/primitives/Pressable'
import { SearchField } from '@/components/primitives/SearchField'
import { Text } from '@/components/primitives/Text'
import { useRecapRows } from '@/hooks/recaps'
import { PagedList } from './PagedList'

const SORTS: RecapSort[] = ['net', 'diamonds', 'hours', 'name']

type Props = { recap: Recap; sort: RecapSort; onSortChange: (sort: RecapSort) => void }

/** A month's summary and creators. A search replaces the summary, to stay above the keyboard. */
export function RecapCreatorList({ recap, sort, onSortChange }: Props) {
  const { t } = useTranslation()
  const [search, setSearch] = useState<string | null>(null)
  const rows = useRecapRows(recap.month, { sort, search: search || undefined })

  const summaryHeader = (
    <>
      <RecapSummary recap={recap} />
      <View className="flex-row gap-2">
        <Pressable
          label={t('creators.search')}
          onPress={() => setSearch('')}
          className="min-h-12 flex-1 flex-row items-center gap-2 rounded border border-borderStrong bg-surface px-3"
        >
          <Icon name="search" color="textSecondary" />
          <Text color="textSecondary" numberOfLines={1} className="shrink">
            {t('creators.search')}
          </Text>
        </Pressable>
        <SortSelect sorts={SORTS} value={sort} onChange={onSortChange} />
      </View>
    </>
  )

  return (
    <>
      {search !== null && (
        <View className="flex-row items-center gap-3 px-4 pb-3">
          <View className="flex-1">
            <SearchField label={t('creators.search')} onSearch={setSearch} autoFocus />
          </View>
          <Button variant="link" label={t('common.cancel')} onPress={() => setSearch(null)} />
        </View>
      )}
      <PagedList
        // A new list starts at the top, whereas this one would keep the summary's scroll offset.
        key={search === null ? 'summary' : 'search'}
        query={rows}
        header={search === null && summaryHeader}
        getKey={(row) => row.creatorId}
        renderItem={(row) => (
          <RecapCreatorRow month={recap.month} row={row} showsHours={sort === 'hours'} />
        )}
        empty={search ? <NoCreatorsFound search={search} /> : null}
      />
    </>
  )
}
