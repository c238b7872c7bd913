import { createRequest } from './request'
import type { ItemOf, ResponseOf } from './types'

export type InsightSummary = ResponseOf<'get', '/insights'>
export type CreatorInsight = ItemOf<'/insights/creators'>
export type Insight = CreatorInsight['insight']
export type InsightKind = Insight['kind']

export const insightsApi = {
  getSummary: () => createRequest('get', '/insights', {}),
  listKindInsights: (kind: InsightKind) =>
    createRequest('get', '/insights/creators', { query: { kind } }),
  listCreatorInsights: (id: string) =>
    createRequest('get', '/creators/{id}/insights', { params: { id } }),
}
