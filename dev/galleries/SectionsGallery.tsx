import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { Avatar } from '@/components/primitives/Avatar'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { ListRow } from '@/components/primitives/ListRow'
import { PagedList } from '@/components/sections/PagedList'

const PAGE_SIZE = 50
const LAYOUTS = ['rows', 'cards', 'bare'] as const

/** An endless list, to try each layout and scrolling. */
export function SectionsGallery() {
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('rows')
  const query = useInfiniteQuery({
    queryKey: ['gallery'],
    queryFn: ({ pageParam }) => Array.from({ length: PAGE_SIZE }, (_, index) => pageParam + index),
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length * PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
  })
  return (
    <PagedList
      query={query}
      layout={layout}
      getKey={String}
      getSectionLabel={(index) => `Section ${Math.floor(index / 4) + 1}`}
      empty={null}
      header={
        <ChipGroup
          label="Layout"
          options={LAYOUTS.map((value) => ({ value, label: value }))}
          value={layout}
          onChange={setLayout}
        />
      }
      renderItem={(index) => (
        <ListRow leading={<Avatar icon="hash" />} title={`Row ${index + 1}`} />
      )}
    />
  )
}
