import { defineOwnerRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { idSchema, monthParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { findDisplayedRecap } from './displayed-recap.js'
import { getBonusDetail, listRecapRows } from './rows.js'
import {
  bonusDetailOutput,
  recapOutput,
  recapPageOutput,
  recapRowOutput,
  recapRowsQuery,
} from './schemas.js'
import { updateStatisticsJob } from './statistics.js'
import { getRecapSummary, listRecapSummaries } from './summaries.js'

const getRecaps = defineOwnerRoute({
  method: 'get',
  path: '/recaps',
  summary: 'List the calculated months, newest first',
  query: pageQuery,
  response: recapPageOutput,
  async handle(context, { session, query }) {
    const page = await listRecapSummaries(context, session.agencyId, query)
    const displayedRecap = await findDisplayedRecap(context, session.agencyId, session.timeZone)
    return { ...page, displayedMonth: displayedRecap?.month ?? null }
  },
})

const getSummary = defineOwnerRoute({
  method: 'get',
  path: '/recaps/{month}',
  summary: "Get a month's totals and the terms that it was calculated with",
  params: monthParams,
  response: recapOutput,
  handle: (context, { session, params }) =>
    getRecapSummary(context, session.agencyId, params.month),
})

const getRows = defineOwnerRoute({
  method: 'get',
  path: '/recaps/{month}/creators',
  summary: "List a month's figures per creator",
  params: monthParams,
  query: recapRowsQuery,
  response: createPageSchema(recapRowOutput),
  handle: (context, { session, params, query }) =>
    listRecapRows(context, session.agencyId, params.month, query),
})

const getRow = defineOwnerRoute({
  method: 'get',
  path: '/recaps/{month}/creators/{id}',
  summary: "Get a creator's bonus detail and progress to the next level",
  params: monthParams.extend({ id: idSchema }),
  response: bonusDetailOutput,
  handle: (context, { session, params }) =>
    getBonusDetail(context, session.agencyId, params.month, params.id),
})

export const recapsModule: ServerModule = {
  name: 'recaps',
  jobs: [updateStatisticsJob],
  routes: [getRecaps, getSummary, getRows, getRow],
}
