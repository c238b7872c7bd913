import { defineOwnerRoute } from '../../http/define-route.js'
import type { ServerModule } from '../module.js'
import { getBadges } from './badges.js'
import { badgesOutput, homeOutput } from './schemas.js'
import { getHomeSummary } from './summary.js'

const getHome = defineOwnerRoute({
  method: 'get',
  path: '/home',
  summary: 'Get the balance, the monthly figures and the reminder for Home',
  response: homeOutput,
  handle: (context, { session }) => getHomeSummary(context, session),
})

const getBadgeCounts = defineOwnerRoute({
  method: 'get',
  path: '/badges',
  summary: 'Count what waits for the owner',
  response: badgesOutput,
  handle: (context, { session }) => getBadges(context, session.agencyId),
})

export const homeModule: ServerModule = { name: 'home', routes: [getHome, getBadgeCounts] }
