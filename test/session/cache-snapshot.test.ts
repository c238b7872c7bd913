import { dehydrate, QueryClient } from '@tanstack/react-query'
import { MAX_SNAPSHOT_LENGTH, serializeSnapshot } from '@/session/cache-snapshot'

function createSnapshot(values) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  values.forEach((value, index) => client.setQueryData([index], value, { updatedAt: index + 1 }))
  return JSON.parse(serializeSnapshot({ timestamp: 0, buster: '', clientState: dehydrate(client) }))
    .clientState.queries
}

test('the oldest queries are left out of a snapshot that would be too large', () => {
  const value = 'x'.repeat(MAX_SNAPSHOT_LENGTH * 0.4)
  expect(createSnapshot([value, value, value]).map((query) => query.queryKey)).toEqual([[2], [1]])
})

test('a long list keeps its first three pages', () => {
  const [query] = createSnapshot([{ pages: [1, 2, 3, 4], pageParams: [null, 'a', 'b', 'c'] }])
  expect(query.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'a', 'b'] })
})
