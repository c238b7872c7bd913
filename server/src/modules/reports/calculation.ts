import type { Context } from '../../context.js'
import { mapInChunks } from '../../lib/chunks.js'
import { countDaysInMonth } from '../../lib/months.js'
import { calculateEarnings, sumTotals, type Totals } from '../recaps/calculation.js'
import { assertTotalsWithinLimit, findRecap, type RecapRow } from '../recaps/store.js'
import type { Recap } from '../recaps/tables.js'
import { sumRecordedDeductions } from '../violations/recorded-deductions.js'
import { findNetChanges, type NetChange } from './changes.js'
import { getCoverage, type Coverage } from './coverage.js'
import { loadCreatorIndex } from './creator-index.js'
import type { CreatorIndex } from './matching.js'
import type { ReportField } from './parser/types.js'
import { checkRows, type CheckedRow, type ReportRow } from './row-checks.js'
import type { ReportImport } from './tables.js'
import { selectTerms, type TermsSelection } from './terms.js'

export type ImportSettings = Omit<ReportImport, 'summary'>

export type ImportCalculation = TermsSelection & {
  coverage: Coverage
  missingFields: ReportField[]
  creatorIndex: CreatorIndex
  checkedRows: CheckedRow[]
  readyRows: CheckedRow[]
  recapRows: RecapRow[]
  totals: Totals
  /** The recap that a confirmation replaces. */
  previousRecap: Recap | undefined
  changes: NetChange[]
}

/** Calculates `rows` against the agency's present state, for both the preview and the confirmation. */
export async function calculateImport(
  context: Context,
  report: ImportSettings,
  rows: ReportRow[],
  timeZone: string,
): Promise<ImportCalculation> {
  const { agencyId, month, layout } = report
  const previousRecap = await findRecap(context, agencyId, month)
  const { terms, choice } = await selectTerms(context, report, previousRecap)
  const requiresValidDays = terms.levels.some((level) => level.minValidDays > 0)
  const missingFields = [...layout.missingFields]
  if (requiresValidDays && layout.mapping.columns.validDays === null) {
    missingFields.push('validDays')
  }

  const creatorIndex = await loadCreatorIndex(context, agencyId)
  const rules = { dayCount: countDaysInMonth(month), requiresValidDays }
  const checkedRows = await checkRows(rows, creatorIndex, rules)
  const readyRows = checkedRows.filter(({ outcome }) => outcome.problemCode === null)

  const deductions = await sumRecordedDeductions(context, agencyId, month)
  const recapRows = await mapInChunks(readyRows, ({ row, outcome }): RecapRow => {
    // A row without a problem has a creator and both required figures.
    const performance = {
      creatorId: outcome.creatorId!,
      diamonds: row.diamonds!,
      liveMinutes: row.liveMinutes!,
      validDays: row.validDays ?? 0,
    }
    const deductionIdr = deductions.get(performance.creatorId) ?? 0n
    return Object.assign(performance, calculateEarnings(performance, terms, deductionIdr))
  })
  const totals = sumTotals(recapRows)
  assertTotalsWithinLimit(totals)

  return {
    terms,
    choice,
    coverage: getCoverage(report, timeZone),
    missingFields,
    creatorIndex,
    checkedRows,
    readyRows,
    recapRows,
    totals,
    previousRecap,
    changes: previousRecap ? await findNetChanges(context, previousRecap, recapRows) : [],
  }
}
