import { createRequest } from './request'
import type { QueryOf } from './types'

export type StatementLanguage = NonNullable<
  NonNullable<QueryOf<'get', '/recaps/{month}/creators/{id}/statement'>>['language']
>

export type StatementKey = { creatorId: string; month: string; language: StatementLanguage }

const toStatementOptions = ({ creatorId, month, language }: StatementKey) => ({
  params: { month, id: creatorId },
  query: { language },
})

export const exportsApi = {
  getStatementText: (key: StatementKey) =>
    createRequest('get', '/recaps/{month}/creators/{id}/statement', toStatementOptions(key)),
  getStatementPdf: (key: StatementKey) =>
    createRequest('get', '/recaps/{month}/creators/{id}/statement/pdf', toStatementOptions(key)),
  getRecapWorkbook: (month: string) =>
    createRequest('get', '/recaps/{month}/export', { params: { month } }),
  getWalletWorkbook: (month?: string) =>
    createRequest('get', '/wallet/export', { query: { month } }),
}
