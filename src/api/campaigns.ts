import { createRequest } from './request'
import type { BodyOf, ItemOf, ResponseOf } from './types'

export type Campaign = ItemOf<'/campaigns'>
export type CampaignTerms = BodyOf<'post', '/campaigns'>
export type CampaignQuote = ResponseOf<'get', '/campaign-quote'>
export type Submission = ItemOf<'/campaigns/{id}/submissions'>
export type Rejection = BodyOf<'post', '/submissions/reject'>

export const campaignsApi = {
  listCampaigns: (status: Campaign['status']) =>
    createRequest('get', '/campaigns', { query: { status } }),
  getCampaign: (id: string) => createRequest('get', '/campaigns/{id}', { params: { id } }),
  getQuote: (rewardIdr: number, quota: number) =>
    createRequest('get', '/campaign-quote', { query: { rewardIdr, quota } }),
  createDraft: (body: CampaignTerms) => createRequest('post', '/campaigns', { body }),
  updateDraft: (id: string, body: CampaignTerms) =>
    createRequest('put', '/campaigns/{id}', { params: { id }, body }),
  deleteDraft: (id: string) => createRequest('delete', '/campaigns/{id}', { params: { id } }),
  publishCampaign: (id: string, totalIdr: number) =>
    createRequest('post', '/campaigns/{id}/publish', { params: { id }, body: { totalIdr } }),
  closeCampaign: (id: string) =>
    createRequest('post', '/campaigns/{id}/close', { params: { id }, body: {} }),
  listSubmissions: (id: string, status: Submission['status']) =>
    createRequest('get', '/campaigns/{id}/submissions', { params: { id }, query: { status } }),
  approveSubmissions: (submissionIds: string[]) =>
    createRequest('post', '/submissions/approve', { body: { submissionIds } }),
  rejectSubmissions: (body: Rejection) => createRequest('post', '/submissions/reject', { body }),
}
