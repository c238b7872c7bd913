import { dehydrate, QueryClient } from '@tanstack/react-query'
import { createSnapshotSerializer, MAX_SNAPSHOT_LENGTH } from '@/session/cache-snapshot'

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })

function readQueries(client, serialize = createSnapshotSerializer()) {
  const json = serialize({ timestamp: 0, buster: '', clientState: dehydrate(client) })
  return JSON.parse(json).clientState.queries
}

function createSnapshot(values) {
  const client = createClient()
  values.forEach((value, index) => client.setQueryData([index], value, { updatedAt: index + 1 }))
  return readQueries(client)
}

test('the oldest queries are left out of a snapshot that would be too large', () => {
  const value = 'x'.repeat(MAX_SNAPSHOT_LENGTH * 0.4)
  expect(createSnapshot([value, value, value]).map((query) => query.queryKey)).toEqual([[2], [1]])
})

test('a long list keeps its first two pages', () => {
  const [query] = createSnapshot([{ pages: [1, 2, 3, 4], pageParams: [null, 'a', 'b', 'c'] }])
  expect(query.state.data).toEqual({ pages: [1, 2], pageParams: [null, 'a'] })
})

test('a snapshot serialises only the queries that changed since the previous one', () => {
  const client = createClient()
  const serialize = createSnapshotSerializer()
  const toJSON = jest.fn(() => 'unchanged')
  client.setQueryData(['first'], { toJSON }, { updatedAt: 2 })
  client.setQueryData(['second'], 'old', { updatedAt: 1 })
  readQueries(client, serialize)

  client.setQueryData(['second'], 'new', { updatedAt: 1 })

  const values = readQueries(client, serialize).map((query) => query.state.data)
  expect(values).toEqual(['unchanged', 'new'])
  expect(toJSON).toHaveBeenCalledTimes(1)
})
