import { createHash } from 'node:crypto'
import { forEachInChunks } from '../../lib/chunks.js'
import { PERCENT_DECIMALS, RATE_DECIMALS, unscaleDecimal } from '../../lib/money.js'
import type { Month } from '../../lib/months.js'
import type { ImportCalculation } from './calculation.js'
import type { NetChange } from './changes.js'
import { listUnknownCreators } from './row-checks.js'
import { totalsOutput, type ImportSummary } from './schemas.js'

function findBlocker(calculation: ImportCalculation): ImportSummary['blocker'] {
  const { missingFields, coverage, previousRecap, readyRows } = calculation
  if (missingFields.length > 0) return 'columns_missing'
  if (coverage.isProvisional && previousRecap?.isProvisional === false) return 'full_report_exists'
  return readyRows.length === 0 ? 'no_usable_rows' : null
}

function summariseReplacement({
  previousRecap,
  changes,
}: ImportCalculation): ImportSummary['replacement'] {
  if (!previousRecap) return null
  const countChanges = (predicate: (change: NetChange) => boolean): number =>
    changes.filter(predicate).length
  return {
    previousNetIdr: Number(previousRecap.netIdr),
    isPaidExternally: previousRecap.isPaidExternally,
    changedCount: countChanges(
      (change) => change.netIdr !== null && change.previousNetIdr !== null,
    ),
    addedCount: countChanges((change) => change.previousNetIdr === null),
    droppedCount: countChanges((change) => change.netIdr === null),
    overpaidCount: countChanges((change) => change.overpaidIdr > 0n),
  }
}

/** Hashes `header` and every row's result, so that any difference between two calculations shows. */
async function computeDigest(header: object, calculation: ImportCalculation): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(header))
  const addValues = (values: object): void => void hash.update(`${Object.values(values)}\n`)
  await forEachInChunks(calculation.checkedRows, ({ outcome }) => addValues(outcome))
  await forEachInChunks(calculation.recapRows, addValues)
  await forEachInChunks(calculation.changes, addValues)
  return hash.digest('base64url')
}

export async function summariseImport(
  calculation: ImportCalculation,
  month: Month,
  lastMonth: Month,
): Promise<ImportSummary> {
  const { checkedRows, readyRows, terms } = calculation
  // An identical repeat's diamonds are counted through its first row.
  const uncountedRows = checkedRows.filter(
    ({ outcome }) => outcome.problemCode !== null && outcome.problemCode !== 'identical_repeat',
  )
  const summary = {
    isProvisional: calculation.coverage.isProvisional,
    isPaidExternallyByDefault: month < lastMonth,
    rateIdr: unscaleDecimal(terms.scaledRate, RATE_DECIMALS),
    commissionPct: unscaleDecimal(terms.commissionBasisPoints, PERCENT_DECIMALS),
    termsChoice: calculation.choice,
    missingFields: calculation.missingFields,
    blocker: findBlocker(calculation),
    rowCount: checkedRows.length,
    skippedRowCount: checkedRows.length - readyRows.length,
    skippedDiamonds: uncountedRows.reduce((total, { row }) => total + (row.diamonds ?? 0), 0),
    unknownCreatorCount: listUnknownCreators(checkedRows).length,
    totals: totalsOutput.parse(calculation.totals),
    replacement: summariseReplacement(calculation),
  }
  return { ...summary, digest: await computeDigest({ ...summary, month }, calculation) }
}
