import { createRequest } from './request'
import type { ItemOf, QueryOf, ResponseOf } from './types'

export type Withdrawal = ItemOf<'/creators/{id}/withdrawals'>
export type WithdrawalWithNet = ItemOf<'/withdrawals'>
export type WithdrawalTab = NonNullable<NonNullable<QueryOf<'get', '/withdrawals'>>['status']>
export type PendingSummary = ResponseOf<'get', '/withdrawals/summary'>
export type CreatorWithdrawalPage = ResponseOf<'get', '/creators/{id}/withdrawals'>
export type BatchApproval = ResponseOf<'post', '/withdrawals/approve'>
export type BonusPreview = ResponseOf<'get', '/bonus-payouts/{month}'>
export type CreatorPayout = ItemOf<'/bonus-payouts/{month}/creators'>

export const withdrawalsApi = {
  listWithdrawals: (status: WithdrawalTab) =>
    createRequest('get', '/withdrawals', { query: { status } }),
  getPendingSummary: () => createRequest('get', '/withdrawals/summary', {}),
  getWithdrawal: (id: string) => createRequest('get', '/withdrawals/{id}', { params: { id } }),
  listCreatorWithdrawals: (id: string, limit?: number) =>
    createRequest('get', '/creators/{id}/withdrawals', { params: { id }, query: { limit } }),
  approveWithdrawal: (id: string) =>
    createRequest('post', '/withdrawals/{id}/approve', { params: { id }, body: {} }),
  approveWithdrawals: (withdrawalIds: string[]) =>
    createRequest('post', '/withdrawals/approve', { body: { withdrawalIds } }),
  rejectWithdrawal: (id: string, reason: string) =>
    createRequest('post', '/withdrawals/{id}/reject', { params: { id }, body: { reason } }),
  previewBonuses: (month: string) =>
    createRequest('get', '/bonus-payouts/{month}', { params: { month } }),
  listCreatorPayouts: (month: string) =>
    createRequest('get', '/bonus-payouts/{month}/creators', { params: { month } }),
  payBonuses: (month: string, totalIdr: number) =>
    createRequest('post', '/bonus-payouts/{month}', { params: { month }, body: { totalIdr } }),
}
