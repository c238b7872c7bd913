import { createRequest } from './request'
import type { BodyOf, ItemOf, QueryOf, ResponseOf } from './types'

export type Report = ResponseOf<'get', '/reports/{id}'>
export type ReportVersion = ItemOf<'/reports'>
export type ReportRow = ItemOf<'/reports/{id}/rows'>
export type NetChange = ItemOf<'/reports/{id}/changes'>
export type RowFilter = NonNullable<NonNullable<QueryOf<'get', '/reports/{id}/rows'>>['filter']>
export type PreviewSettings = BodyOf<'patch', '/reports/{id}'>
export type Confirmation = BodyOf<'post', '/reports/{id}/confirm'>
export type ColumnMapping = Report['mapping']
export type ReportField = keyof ColumnMapping['columns']

export const reportsApi = {
  uploadReport: (body: FormData) => createRequest('post', '/reports', { body }),
  getReport: (id: string) => createRequest('get', '/reports/{id}', { params: { id } }),
  updatePreview: (id: string, body: PreviewSettings) =>
    createRequest('patch', '/reports/{id}', { params: { id }, body }),
  listRows: (id: string, filter: RowFilter) =>
    createRequest('get', '/reports/{id}/rows', { params: { id }, query: { filter } }),
  listChanges: (id: string) => createRequest('get', '/reports/{id}/changes', { params: { id } }),
  addCreators: (id: string, rowNumber?: number) =>
    createRequest('post', '/reports/{id}/creators', { params: { id }, body: { rowNumber } }),
  linkRow: (id: string, rowNumber: number, creatorId: string | null) =>
    createRequest('put', '/reports/{id}/rows/{rowNumber}/link', {
      params: { id, rowNumber },
      body: { creatorId },
    }),
  confirmReport: (id: string, body: Confirmation) =>
    createRequest('post', '/reports/{id}/confirm', { params: { id }, body }),
  listVersions: () => createRequest('get', '/reports', {}),
  previewRestore: (id: string) =>
    createRequest('post', '/reports/{id}/restore', { params: { id } }),
  previewRecalculation: (month: string) =>
    createRequest('post', '/recaps/{month}/recalculate', { params: { month } }),
  setPaidMark: (month: string, isPaidExternally: boolean) =>
    createRequest('put', '/recaps/{month}/paid-mark', {
      params: { month },
      body: { isPaidExternally },
    }),
  getFile: (id: string) => createRequest('get', '/reports/{id}/file', { params: { id } }),
  getTemplate: () => createRequest('get', '/report-template', {}),
}
