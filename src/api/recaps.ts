import { createRequest } from './request'
import type { ItemOf, QueryOf, ResponseOf } from './types'

export type RecapList = ResponseOf<'get', '/recaps'>
export type Recap = ItemOf<'/recaps'>
export type RecapState = Pick<Recap, 'isProvisional' | 'isPaidExternally'>
export type RecapRow = ItemOf<'/recaps/{month}/creators'>
export type RecapFilters = NonNullable<QueryOf<'get', '/recaps/{month}/creators'>>
export type RecapSort = NonNullable<RecapFilters['sort']>
export type BonusDetail = ResponseOf<'get', '/recaps/{month}/creators/{id}'>

/** The largest page, which holds 16 years of months. */
const MAX_MONTH_COUNT = 200

export const recapsApi = {
  listRecaps: () => createRequest('get', '/recaps', { query: { limit: MAX_MONTH_COUNT } }),
  listRows: (month: string, query: RecapFilters) =>
    createRequest('get', '/recaps/{month}/creators', { params: { month }, query }),
  getBonusDetail: (month: string, id: string) =>
    createRequest('get', '/recaps/{month}/creators/{id}', { params: { month, id } }),
}
