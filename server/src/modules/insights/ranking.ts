import { forEachInChunks } from '../../lib/chunks.js'
import { sumAmounts } from '../../lib/money.js'
import type { Performance } from '../recaps/calculation.js'
import { detectInsights, type Finding, type Periods } from './rules.js'
import { INSIGHT_KINDS, type Insight, type InsightKind, type InsightSummary } from './schemas.js'

const TOP_EARNER_COUNT = 5
const TOP_RISER_COUNT = 20

export type CreatorFigures = {
  creatorId: string
  hasLeft: boolean
  commissionIdr: bigint
  current: Performance
  previous: Performance
}

export type RankedInsight = { creatorId: string; rank: number; insight: Insight }

type CreatorFinding = Finding & { creatorId: string }

/** Returns `part` as a percentage of `total`, rounded down to one decimal. */
const calculateSharePct = (part: bigint, total: bigint): number =>
  Number((part * 1000n) / total) / 10

function measureConcentration(creators: CreatorFigures[]): {
  findings: CreatorFinding[]
  sharePct: number | null
} {
  const earners = creators.filter(({ commissionIdr }) => commissionIdr > 0n)
  if (earners.length <= TOP_EARNER_COUNT) return { findings: [], sharePct: null }
  const sumCommission = (rows: CreatorFigures[]): bigint =>
    sumAmounts(rows.map(({ commissionIdr }) => commissionIdr))
  const totalIdr = sumCommission(earners)
  const topEarners = earners
    .sort((first, second) => second.current.diamonds - first.current.diamonds)
    .slice(0, TOP_EARNER_COUNT)
  return {
    sharePct: calculateSharePct(sumCommission(topEarners), totalIdr),
    findings: topEarners.map(({ creatorId, commissionIdr, current: { diamonds } }) => ({
      creatorId,
      priority: diamonds,
      insight: {
        kind: 'top_earner',
        diamonds,
        sharePct: calculateSharePct(commissionIdr, totalIdr),
      },
    })),
  }
}

function rankKind(findings: CreatorFinding[], kind: InsightKind): RankedInsight[] {
  return findings
    .filter(({ insight }) => insight.kind === kind)
    .sort((first, second) => second.priority - first.priority)
    .slice(0, kind === 'rising' ? TOP_RISER_COUNT : undefined)
    .map(({ creatorId, insight }, index) => ({ creatorId, insight, rank: index + 1 }))
}

/** Applies every rule to `creators`, and ranks the results within each kind. */
export async function rankInsights(
  creators: CreatorFigures[],
  periods: Periods,
): Promise<{ summary: InsightSummary; entries: RankedInsight[] }> {
  const { findings, sharePct } = measureConcentration(creators)
  await forEachInChunks(creators, ({ creatorId, hasLeft, current, previous }) => {
    if (hasLeft) return
    for (const finding of detectInsights(current, previous, periods)) {
      findings.push({ ...finding, creatorId })
    }
  })
  const lists = INSIGHT_KINDS.map((kind) => ({ kind, entries: rankKind(findings, kind) })).filter(
    ({ entries }) => entries.length > 0,
  )
  return {
    summary: {
      month: periods.current.month,
      isProvisional: periods.current.isProvisional,
      counts: lists.map(({ kind, entries }) => ({ kind, count: entries.length })),
      topEarnerSharePct: sharePct,
    },
    entries: lists.flatMap(({ entries }) => entries),
  }
}
