import { createRequest } from './request'
import type { BodyOf, ItemOf, ResponseOf } from './types'

export type Website = ResponseOf<'get', '/website'>
export type WebsiteSettings = BodyOf<'put', '/website'>
export type Application = ItemOf<'/applications'>
export type Prospect = ItemOf<'/prospects'>
export type ProspectFilter = Partial<Pick<Prospect, 'category' | 'followerBand'>> & {
  search?: string
  isInvited?: 'true'
}

export const recruitingApi = {
  getWebsite: () => createRequest('get', '/website', {}),
  saveWebsite: (body: WebsiteSettings) => createRequest('put', '/website', { body }),
  listApplications: () => createRequest('get', '/applications', {}),
  deleteApplication: (id: string) =>
    createRequest('delete', '/applications/{id}', { params: { id } }),
  listProspects: (query: ProspectFilter) => createRequest('get', '/prospects', { query }),
  inviteProspect: (id: string) =>
    createRequest('post', '/prospects/{id}/invite', { params: { id } }),
}
