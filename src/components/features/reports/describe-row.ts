import i18next from 'i18next'
import type { ReportRow } from '@/api/reports'

export const getRowTitle = (row: ReportRow): string => row.handle ?? row.externalId ?? '—'

/** Whether the owner can add the row's creator, or link or unlink the row. */
export function isRowResolvable({ problem, isLinked, creator, handle }: ReportRow): boolean {
  if (isLinked && creator?.handle !== handle) return true
  return ['unknown_creator', 'id_conflict', 'no_identity'].includes(problem?.code ?? '')
}

/** Returns why the row is skipped, or whom it counts for if that creator has another handle. */
export function describeRow({ problem, creator, handle }: ReportRow): string | undefined {
  if (problem) {
    const field = i18next.t(`reports.fields.${problem.field}`)
    return i18next.t(`reports.problems.${problem.code}`, { replace: { ...problem, field } })
  }
  if (!creator || creator.handle === handle) return undefined
  return i18next.t('reports.row.countsFor', { handle: creator.handle })
}
