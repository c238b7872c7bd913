import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { CreatorListItem } from '@/api/creators'
import { QueryContent } from '@/components/features/common/QueryContent'
import { Avatar } from '@/components/primitives/Avatar'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SearchField } from '@/components/primitives/SearchField'
import { Sheet } from '@/components/primitives/Sheet'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { useCreators } from '@/hooks/creators'
import { CreatorStatusBadge } from './CreatorStatusBadge'
import { NoCreatorsFound } from './NoCreatorsFound'

const PAGE_SIZE = 20

type Props = {
  title: string
  isOpen: boolean
  onClose: () => void
  /** Called after `onClose`. */
  onSelect: (creator: CreatorListItem) => void
}

/** The search field is in the footer, where it stays above the keyboard as the results change. */
export function CreatorPickerSheet({ title, isOpen, onClose, onSelect }: Props) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const creators = useCreators({ search, sort: 'name', limit: PAGE_SIZE }, isOpen)

  function closeSheet(): void {
    setSearch('')
    onClose()
  }

  const renderRow = (creator: CreatorListItem) => (
    <ListRow
      key={creator.id}
      leading={<Avatar name={creator.displayName} />}
      title={creator.displayName}
      titleAccessory={creator.status !== 'active' && <CreatorStatusBadge status={creator.status} />}
      description={`@${creator.handle}`}
      descriptionLineCount={1}
      onPress={() => {
        closeSheet()
        onSelect(creator)
      }}
    />
  )

  const empty = search ? (
    <NoCreatorsFound search={search} />
  ) : (
    <EmptyState
      icon="users"
      title={t('creators.empty.title')}
      description={t('creators.empty.description')}
    />
  )

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={closeSheet}
      footer={<SearchField label={t('creators.search')} onSearch={setSearch} />}
    >
      <QueryContent query={creators} skeleton={<RowsSkeleton />}>
        {(items) => (items.length > 0 ? <RowGroup>{items.map(renderRow)}</RowGroup> : empty)}
      </QueryContent>
      {creators.hasNextPage && (
        <Button
          label={t('creators.showMore')}
          isLoading={creators.isFetchingNextPage}
          onPress={() => void creators.fetchNextPage()}
        />
      )}
    </Sheet>
  )
}
