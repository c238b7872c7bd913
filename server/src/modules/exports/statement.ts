import { and, eq, gt, isNull } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Language } from '../../http/language.js'
import { formatHours, formatNumber } from '../../lib/format.js'
import {
  formatRupiah,
  PERCENT_DECIMALS,
  RATE_DECIMALS,
  sumAmounts,
  unscaleDecimal,
} from '../../lib/money.js'
import type { Month } from '../../lib/months.js'
import { getBonusDetail } from '../recaps/rows.js'
import { getRecap } from '../recaps/store.js'
import type { Recap } from '../recaps/tables.js'
import { violations } from '../violations/tables.js'
import { createDocumentHeader, type DocumentHeader } from './document-header.js'
import { readSnapshot } from './snapshot.js'
import { EXPORT_TEXTS, type ExportTexts } from './texts.js'

export type StatementLine = { label: string; detail?: string; value: string }

/** A statement's wording and figures, which the PDF and the chat text both render. */
export type Statement = DocumentHeader & {
  displayName: string
  handle: string
  levelText: string
  netText: string
  figures: StatementLine[]
  lines: StatementLine[]
  nextLevel: { title: string; requirements: (StatementLine & { ratio: number })[] } | null
}

export type StatementKey = { agencyId: string; month: Month; creatorId: string }

type BonusDetail = Awaited<ReturnType<typeof getBonusDetail>>

function formatChange(amountIdr: bigint): string {
  return (amountIdr > 0n ? '+' : '') + formatRupiah(amountIdr)
}

function createEarningLines(row: BonusDetail, recap: Recap, texts: ExportTexts): StatementLine[] {
  const rate = formatNumber(unscaleDecimal(recap.scaledRate, RATE_DECIMALS))
  const percent = formatNumber(unscaleDecimal(recap.commissionBasisPoints, PERCENT_DECIMALS))
  return [
    {
      label: texts.royalty,
      detail: `${formatNumber(row.diamonds)} × Rp ${rate}`,
      value: formatRupiah(row.royaltyIdr),
    },
    { label: texts.commission, detail: `${percent}%`, value: formatChange(-row.commissionIdr) },
    {
      label: row.levelReached === null ? texts.bonus : texts.levelBonus(row.levelReached),
      value: formatChange(row.bonusIdr),
    },
  ]
}

async function getDeductionLines(
  context: Context,
  { month, creatorId }: StatementKey,
  appliedIdr: bigint,
  texts: ExportTexts,
): Promise<StatementLine[]> {
  const deductions = await context.db
    .select()
    .from(violations)
    .where(
      and(
        eq(violations.creatorId, creatorId),
        eq(violations.month, month),
        gt(violations.deductionIdr, 0n),
        isNull(violations.reversedAt),
      ),
    )
    .orderBy(violations.createdAt, violations.id)
  const lines = deductions.map(({ category, note, deductionIdr }) => ({
    label: `${texts.deduction} · ${texts.categories[category]}`,
    detail: note.replace(/\s+/g, ' '),
    value: formatChange(-deductionIdr),
  }))
  // A re-import can lower the bonus below the recorded deductions.
  const excessIdr = sumAmounts(deductions.map((row) => row.deductionIdr)) - appliedIdr
  if (excessIdr <= 0n) return lines
  return [...lines, { label: texts.unappliedDeductions, value: formatChange(excessIdr) }]
}

function describeNextLevel({ nextLevel }: BonusDetail, texts: ExportTexts): Statement['nextLevel'] {
  if (!nextLevel) return null
  const { diamonds, liveMinutes, validDays } = nextLevel.shortfall
  const requirements = [
    { label: texts.diamonds, target: nextLevel.minDiamonds, shortfall: diamonds },
    // Rounded up, so that a missing minute does not read as 0 hours.
    { label: texts.hours, target: nextLevel.minHours, shortfall: Math.ceil(liveMinutes / 6) / 10 },
    { label: texts.validDays, target: nextLevel.minValidDays ?? 0, shortfall: validDays },
  ]
  return {
    title: texts.nextLevel(nextLevel.level, formatRupiah(nextLevel.bonusIdr)),
    requirements: requirements
      .filter(({ target }) => target > 0)
      .map(({ label, target, shortfall }) => ({
        label,
        value: shortfall > 0 ? texts.shortBy(formatNumber(shortfall)) : texts.reached,
        ratio: 1 - shortfall / target,
      })),
  }
}

export function getStatement(
  context: Context,
  key: StatementKey,
  language: Language,
): Promise<Statement> {
  const { agencyId, month, creatorId } = key
  const texts = EXPORT_TEXTS[language]
  return readSnapshot(context, async (context) => {
    const recap = await getRecap(context, agencyId, month)
    const row = await getBonusDetail(context, agencyId, month, creatorId)
    return {
      ...(await createDocumentHeader(context, agencyId, language, recap)),
      displayName: row.creator.displayName,
      handle: row.creator.handle,
      levelText: row.levelReached === null ? texts.noLevel : `${texts.level} ${row.levelReached}`,
      netText: formatRupiah(row.netIdr),
      figures: [
        { label: texts.diamonds, value: formatNumber(row.diamonds) },
        { label: texts.hours, value: formatHours(row.liveMinutes) },
        { label: texts.validDays, value: formatNumber(row.validDays) },
      ],
      lines: [
        ...createEarningLines(row, recap, texts),
        ...(await getDeductionLines(context, key, row.deductionIdr, texts)),
      ],
      nextLevel: describeNextLevel(row, texts),
    }
  })
}
