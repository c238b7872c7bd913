import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query'
import { createInvalidationQueue } from '@/api/invalidation-queue'
import { queryClient, refreshQueries } from '@/api/query-client'

const LIST_KEY = ['/creators']

/** Shows a list with `pageCount` loaded pages, and returns the mock that fetches a page. */
function observeList(pageCount: number): jest.Mock {
  const pages = Array.from({ length: pageCount }, (_, index) => index)
  const fetchPage = jest.fn(async ({ pageParam }) => pageParam)
  new InfiniteQueryObserver(queryClient, {
    queryKey: LIST_KEY,
    queryFn: fetchPage,
    initialData: { pages, pageParams: pages },
    initialPageParam: 0,
    getNextPageParam: (page) => page + 1,
  }).subscribe(() => {})
  return fetchPage
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  queryClient.clear()
  jest.useRealTimers()
})

test('pull-to-refresh fetches only the first pages of a long list', async () => {
  const fetchPage = observeList(20)
  await refreshQueries()
  expect(fetchPage).toHaveBeenCalledTimes(2)
})

test.each([
  { pageCount: 2, expectedRequestCount: 2, isInvalidated: false },
  { pageCount: 20, expectedRequestCount: 0, isInvalidated: true },
])(
  'a server event sends $expectedRequestCount requests for a list of $pageCount pages',
  async ({ pageCount, expectedRequestCount, isInvalidated }) => {
    const fetchPage = observeList(pageCount)
    createInvalidationQueue().addPrefixes(['/'])
    await jest.advanceTimersByTimeAsync(1000)
    expect(fetchPage).toHaveBeenCalledTimes(expectedRequestCount)
    expect(queryClient.getQueryState(LIST_KEY)).toMatchObject({ isInvalidated })
  },
)

test('a burst of 100 server events refetches a slow query twice', async () => {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, 'new')))
  const options = { queryKey: ['/home'], queryFn, initialData: 'old' }
  new QueryObserver(queryClient, options).subscribe(() => {})
  const queue = createInvalidationQueue()
  for (let eventIndex = 0; eventIndex < 100; eventIndex++) {
    queue.addPrefixes(['/home', '/'])
    await jest.advanceTimersByTimeAsync(20)
  }
  await jest.advanceTimersByTimeAsync(5000)
  expect(queryFn).toHaveBeenCalledTimes(2)
})
