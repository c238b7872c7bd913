import { createRequest } from './request'
import type { ItemOf, QueryOf, ResponseOf } from './types'

export type WalletSummary = ResponseOf<'get', '/wallet'>
export type CashFlow = ResponseOf<'get', '/wallet/cash-flow/{month}'>
export type Transaction = ItemOf<'/transactions'>
export type TransactionDetail = ResponseOf<'get', '/transactions/{id}'>
export type TransactionFilters = Pick<
  NonNullable<QueryOf<'get', '/transactions'>>,
  'type' | 'status' | 'month'
>
export type StartedTopUp = ResponseOf<'post', '/wallet/topup'>

export const walletApi = {
  getSummary: () => createRequest('get', '/wallet', {}),
  getCashFlow: (month: string) =>
    createRequest('get', '/wallet/cash-flow/{month}', { params: { month } }),
  listTransactions: (query: TransactionFilters) => createRequest('get', '/transactions', { query }),
  getTransaction: (id: string) => createRequest('get', '/transactions/{id}', { params: { id } }),
  getTopUpAvailability: () => createRequest('get', '/wallet/topup-availability', {}),
  startTopUp: (amountIdr: number) =>
    createRequest('post', '/wallet/topup', { body: { amountIdr } }),
}
