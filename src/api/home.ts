import { createRequest } from './request'
import type { ResponseOf } from './types'

export type HomeSummary = ResponseOf<'get', '/home'>
export type Badges = ResponseOf<'get', '/badges'>

export const homeApi = {
  getSummary: () => createRequest('get', '/home', {}),
  getBadges: () => createRequest('get', '/badges', {}),
}
