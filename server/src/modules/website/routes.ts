import { defineOwnerRoute } from '../../http/define-route.js'
import { getPageAsset } from '../../http/pages/assets.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { emptySchema, idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { deleteApplication, listApplications } from './applications.js'
import { pageRoutes } from './page-routes.js'
import { applicationOutput, settingsInput, websiteOutput } from './schemas.js'
import { getWebsiteSummary, saveWebsiteSettings } from './settings.js'

const getWebsite = defineOwnerRoute({
  method: 'get',
  path: '/website',
  summary: "Get the website's links, settings and application counts",
  response: websiteOutput,
  handle: (context, { session }) => getWebsiteSummary(context, session.agencyId),
})

const putWebsite = defineOwnerRoute({
  method: 'put',
  path: '/website',
  summary: "Replace the website's settings",
  body: settingsInput,
  response: websiteOutput,
  async handle(context, { session, body }) {
    await saveWebsiteSettings(context, session.agencyId, body)
    return getWebsiteSummary(context, session.agencyId)
  },
})

const getApplications = defineOwnerRoute({
  method: 'get',
  path: '/applications',
  summary: 'List the applications from the website, newest first',
  query: pageQuery,
  response: createPageSchema(applicationOutput),
  handle: (context, { session, query }) => listApplications(context, session.agencyId, query),
})

const removeApplication = defineOwnerRoute({
  method: 'delete',
  path: '/applications/{id}',
  summary: 'Delete an application with its personal data',
  params: idParams,
  response: emptySchema,
  async handle(context, { session, params }) {
    await deleteApplication(context, session.agencyId, params.id)
    return {}
  },
})

export const websiteModule: ServerModule = {
  name: 'website',
  routes: [getWebsite, putWebsite, getApplications, removeApplication, getPageAsset, ...pageRoutes],
}
