import { createRequest } from './request'
import type { BodyOf, ItemOf, QueryOf, ResponseOf } from './types'

export type Creator = ResponseOf<'patch', '/creators/{id}'>
export type CreatorStatus = Creator['status']
export type CreatorListItem = ItemOf<'/creators'>
export type CreatorFilters = NonNullable<QueryOf<'get', '/creators'>>
export type CreatorSort = NonNullable<CreatorFilters['sort']>
export type CreatorProfile = ResponseOf<'get', '/creators/{id}'>
export type CreatorMonth = ItemOf<'/creators/{id}/months'>
export type CreatorChanges = BodyOf<'patch', '/creators/{id}'>
export type Roster = ResponseOf<'get', '/roster'>

/** One page fills the profile's chart. */
const MONTHS_PER_PAGE = 12

export const creatorsApi = {
  listCreators: (query: CreatorFilters) => createRequest('get', '/creators', { query }),
  getProfile: (id: string) => createRequest('get', '/creators/{id}', { params: { id } }),
  listMonths: (id: string) =>
    createRequest('get', '/creators/{id}/months', {
      params: { id },
      query: { limit: MONTHS_PER_PAGE },
    }),
  updateCreator: (id: string, body: CreatorChanges) =>
    createRequest('patch', '/creators/{id}', { params: { id }, body }),
  getRoster: () => createRequest('get', '/roster', {}),
  setInactiveUgc: (ugcEnabled: boolean) =>
    createRequest('patch', '/roster/inactive', { body: { ugcEnabled } }),
}
