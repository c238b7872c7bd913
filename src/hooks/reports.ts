import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { createQueryOptions, queryClient } from '@/api/query-client'
import {
  reportsApi,
  type Confirmation,
  type NetChange,
  type PreviewSettings,
  type Report,
  type ReportRow,
  type ReportVersion,
  type RowFilter,
} from '@/api/reports'
import { navigateTo, replaceWith } from '@/navigation/navigate'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write, type WriteOptions } from './useWrite'

type EditOptions = { showsErrorInline?: boolean; onSuccess?: () => void }

function cacheReport(report: Report): void {
  queryClient.setQueryData(createQueryOptions(reportsApi.getReport(report.id)).queryKey, report)
}

export function openPreview(report: Report): void {
  cacheReport(report)
  navigateTo('ReportPreview', { id: report.id })
}

/** A stored file's rows were checked at its import, so they are shown only if some are skipped. */
function openStoredPreview(report: Report): void {
  const hasProblems = report.blocker !== null || report.skippedRowCount > 0
  cacheReport(report)
  navigateTo(hasProblems ? 'ReportPreview' : 'ReplaceReport', { id: report.id })
}

export function useReport(id: string): UseQueryResult<Report> {
  return useApiQuery(reportsApi.getReport(id))
}

export function useReportRows(id: string, filter: RowFilter): ListQuery<ReportRow> {
  return useApiList(reportsApi.listRows(id, filter), { keepsPreviousData: true })
}

export function useNetChanges(id: string): ListQuery<NetChange> {
  return useApiList(reportsApi.listChanges(id))
}

export function useReportVersions(): ListQuery<ReportVersion> {
  return useApiList(reportsApi.listVersions())
}

/** A write whose response is the edited preview, which is cached without waiting for a refetch. */
function usePreviewEdit<Input>(
  options: Omit<WriteOptions<Input, Report>, 'onSuccess'> & EditOptions,
): Write<Input, Report> {
  return useWrite({
    ...options,
    onSuccess(report) {
      cacheReport(report)
      options.onSuccess?.()
    },
  })
}

export function useUpdatePreview(id: string, options?: EditOptions): Write<PreviewSettings> {
  return usePreviewEdit({
    ...options,
    request: (settings: PreviewSettings) => reportsApi.updatePreview(id, settings),
    // A new mapping makes the server read the file again, which takes as long as its upload.
    sendOptions: ({ mapping }) => (mapping ? { timeout: 0 } : {}),
  })
}

/** Adds every unknown creator, or only the one in the submitted row number. */
export function useAddCreators(id: string, options?: EditOptions): Write<number | undefined> {
  return usePreviewEdit({
    ...options,
    request: (rowNumber: number | undefined) => reportsApi.addCreators(id, rowNumber),
  })
}

export function useLinkRow(
  id: string,
  rowNumber: number,
  options?: EditOptions,
): Write<string | null> {
  return usePreviewEdit({
    ...options,
    request: (creatorId: string | null) => reportsApi.linkRow(id, rowNumber, creatorId),
  })
}

/** Confirms exactly the preview that `report` describes, then opens the month's recap. */
export function useConfirmReport(
  { id, digest }: Report,
  { showsErrorInline, onSuccess }: EditOptions = {},
): Write<Confirmation> {
  const { t } = useTranslation()
  return useWrite({
    request: (fields: Confirmation) => reportsApi.confirmReport(id, { ...fields, digest }),
    showsErrorInline,
    successMessage: ({ month }) => t('reports.confirm.done', { month }),
    onSuccess({ month }) {
      onSuccess?.()
      replaceWith('Recap', { month })
    },
  })
}

export function usePreviewRestore(onSuccess: () => void): Write<string> {
  return useWrite({
    request: reportsApi.previewRestore,
    showsErrorInline: true,
    invalidates: [],
    onSuccess(report) {
      onSuccess()
      openStoredPreview(report)
    },
  })
}

export function usePreviewRecalculation(): Write<string> {
  return useWrite({
    request: reportsApi.previewRecalculation,
    invalidates: [],
    onSuccess: openStoredPreview,
  })
}

export function useSetPaidMark(month: string): Write<boolean> {
  const { t } = useTranslation()
  const getTextKey = (isPaid: boolean) => `reports.paidMark.${isPaid ? 'set' : 'clear'}` as const
  return useWrite({
    request: (isPaid: boolean) => reportsApi.setPaidMark(month, isPaid),
    pin: (isPaid) => ({
      title: t(`${getTextKey(isPaid)}.title`),
      description: t(`${getTextKey(isPaid)}.description`, { month }),
    }),
    successMessage: (_result, isPaid) => t(`${getTextKey(isPaid)}.done`, { month }),
  })
}
