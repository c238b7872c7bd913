import type { EventDetail, LeaderboardEntry } from '@/api/events'

const NAMES = ['Dinda', 'Raka', 'Melati', 'Gilang', 'Nadia', 'Yoga']

/** Ranks the creators of `NAMES`, whose scores are `values` in the same order. */
export function createEntries(values: number[]): LeaderboardEntry[] {
  return NAMES.map((name, index) => ({ name, value: values[index] ?? 0 }))
    .sort((first, second) => second.value - first.value)
    .map(({ name, value }, index) => ({
      rank: index + 1,
      creatorId: name,
      handle: name,
      displayName: name,
      value,
    }))
}

export const EVENT: EventDetail = {
  id: 'event-1',
  name: 'January Sprint',
  metric: 'diamonds',
  status: 'running',
  startAt: '2031-01-01T00:00:00Z',
  endAt: '2031-01-14T06:30:00Z',
  serverTime: '2031-01-10T00:00:00Z',
  prizes: [{ rank: 1, prize: 'Ring light' }],
  sequence: 5,
  entries: createEntries([90, 80, 70, 60, 50, 40]),
}
