import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { QueryContent } from '@/components/features/common/QueryContent'
import { Divider } from '@/components/primitives/Divider'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { Spinner } from '@/components/primitives/Spinner'
import type { ListQuery } from '@/hooks/useApiQuery'
import { FocusedUpdates } from './FocusedUpdates'
import { ListCell } from './ListCell'
import { useRefreshControl } from './useRefreshControl'

type Props<Item> = {
  query: ListQuery<Item>
  getKey: (item: Item) => string
  /** Rows are recycled, so keep no state in them. */
  renderItem: (item: Item) => ReactElement
  /** `rows` joins the items into one card, `cards` spaces them apart, `bare` adds nothing. */
  layout?: 'rows' | 'cards' | 'bare'
  /** Consecutive items with the same label form a section. */
  getSectionLabel?: (item: Item) => string
  /** Scrolls with the list and stays mounted in every state. */
  header?: ReactNode
  empty: ReactNode
  skeleton?: ReactNode
}

function JoinedRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}) {
  return (
    <View
      className={`border-x border-border bg-surface px-4 ${isFirst ? 'rounded-t border-t' : ''} ${isLast ? 'mb-3 rounded-b border-b' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}

/** A virtualised list that loads further pages and has every state. Put it in a `ScreenFrame`. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  layout = 'rows',
  getSectionLabel,
  header,
  empty,
  skeleton = <RowsSkeleton />,
}: Props<Item>) {
  const insets = useSafeAreaInsets()
  const refreshControl = useRefreshControl()
  const items = query.data ?? []

  function renderEntry({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionLabel = getSectionLabel?.(item)
    const isInSection = (other: Item | undefined): boolean =>
      other !== undefined && getSectionLabel?.(other) === sectionLabel
    const isFirst = !isInSection(items[index - 1])
    return (
      <View className="px-4">
        {isFirst && sectionLabel ? (
          <View className="pb-3">
            <SectionLabel label={sectionLabel} />
          </View>
        ) : null}
        {layout === 'rows' ? (
          <JoinedRow isFirst={isFirst} isLast={!isInSection(items[index + 1])}>
            {renderItem(item)}
          </JoinedRow>
        ) : (
          <View className={layout === 'cards' ? 'pb-3' : ''}>{renderItem(item)}</View>
        )}
      </View>
    )
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return
    // `fetchNextPage` would cancel a running refetch, and leave the loaded pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false })
    await query.fetchNextPage({ cancelRefetch: false })
  }

  return (
    <FocusedUpdates>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={renderEntry}
        CellRendererComponent={ListCell}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The default would keep the old first row in view and hide a new one above it.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header ? <View className="gap-3 px-4 pb-3">{header}</View> : null}
        ListEmptyComponent={
          <View className="px-4">
            <QueryContent query={query} skeleton={skeleton}>
              {() => empty}
            </QueryContent>
          </View>
        }
        ListFooterComponent={
          <View style={{ paddingBottom: insets.bottom + 16 }}>
            {query.isFetchingNextPage && <Spinner />}
          </View>
        }
      />
    </FocusedUpdates>
  )
}
