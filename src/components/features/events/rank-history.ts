import type { LeaderboardEntry } from '@/api/events'

export type RankHistory = {
  entries: LeaderboardEntry[]
  /** By creator id, the ranks gained in that creator's latest rank change. */
  rankGains: Record<string, number>
}

/** A creator who is not in `history.entries` gains from the rank after its last entry. */
export function updateRankHistory(history: RankHistory, entries: LeaderboardEntry[]): RankHistory {
  const previousRanks = new Map(history.entries.map((entry) => [entry.creatorId, entry.rank]))
  const rankGains = entries.map(({ creatorId, rank }) => {
    const previousRank = previousRanks.get(creatorId) ?? Math.max(rank, previousRanks.size + 1)
    const previousGain = history.rankGains[creatorId] ?? 0
    return [creatorId, rank === previousRank ? previousGain : previousRank - rank]
  })
  return { entries, rankGains: Object.fromEntries(rankGains) }
}
