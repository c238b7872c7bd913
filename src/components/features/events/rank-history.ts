import type { LeaderboardEntry } from '@/api/events'

export type RankHistory = {
  entries: LeaderboardEntry[]
  /** By creator id, the ranks gained in that creator's latest move. */
  rankGains: Record<string, number>
}

/** A creator who enters the board from below counts from the first rank under it. */
export function updateRankHistory(history: RankHistory, entries: LeaderboardEntry[]): RankHistory {
  const previousRanks = new Map(history.entries.map((entry) => [entry.creatorId, entry.rank]))
  const rankGains = entries.map(({ creatorId, rank }) => {
    const previousRank = previousRanks.get(creatorId) ?? Math.max(rank, previousRanks.size + 1)
    return [creatorId, previousRank - rank || (history.rankGains[creatorId] ?? 0)]
  })
  return { entries, rankGains: Object.fromEntries(rankGains) }
}
