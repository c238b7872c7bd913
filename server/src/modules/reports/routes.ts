import { z } from 'zod'
import { defineOwnerRoute, definePinRoute } from '../../http/define-route.js'
import { getRequestLanguage } from '../../http/language.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { amountOutput, idParams, monthParams, monthSchema } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { deleteAbandonedPreviewsJob } from './cleanup.js'
import { getFileContent } from './files.js'
import { listVersions, previewRecalculation, previewRestore } from './history.js'
import { describeImport, getImport } from './imports.js'
import { setPaidMark } from './paid-mark.js'
import { previewRoutes } from './preview-routes.js'
import { remindMissingReportsJob } from './reminder.js'
import { importOutput, versionOutput } from './schemas.js'
import { createTemplate } from './template.js'
import { creatorAddedWebhook } from './unknown-creators.js'

const BINARY_TYPE = 'application/octet-stream'
const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'

const getVersions = defineOwnerRoute({
  method: 'get',
  path: '/reports',
  summary: 'List the confirmed imports, from the latest month and version',
  query: pageQuery,
  response: createPageSchema(versionOutput),
  handle: (context, { session, query }) => listVersions(context, session.agencyId, query),
})

const getFile = defineOwnerRoute({
  method: 'get',
  path: '/reports/{id}/file',
  summary: 'Download the file as it was uploaded',
  params: idParams,
  response: BINARY_TYPE,
  async handle(context, { session, params }) {
    const report = await getImport(context, session.agencyId, params.id)
    const content = await getFileContent(context, report.fileId)
    return { content, contentType: BINARY_TYPE, fileName: report.fileName }
  },
})

const postRestore = defineOwnerRoute({
  method: 'post',
  path: '/reports/{id}/restore',
  summary: 'Create a preview of an earlier version. Confirming it restores that version',
  params: idParams,
  response: importOutput,
  handle: (context, { session, params }) =>
    previewRestore(context, session, params.id).then(describeImport),
})

const postRecalculation = defineOwnerRoute({
  method: 'post',
  path: '/recaps/{month}/recalculate',
  summary: "Create a preview of the month's stored report. Confirming it recalculates the month",
  params: monthParams,
  response: importOutput,
  handle: (context, { session, params }) =>
    previewRecalculation(context, session, params.month).then(describeImport),
})

const putPaidMark = definePinRoute({
  method: 'put',
  path: '/recaps/{month}/paid-mark',
  summary: 'Set whether the month was already paid outside the app',
  params: monthParams,
  body: z.object({ isPaidExternally: z.boolean() }),
  response: z.object({ month: monthSchema, isPaidExternally: z.boolean(), netIdr: amountOutput }),
  handle: (context, { session, params, body }) =>
    setPaidMark(context, session.agencyId, params.month, body.isPaidExternally),
  describeAudit: ({ month, isPaidExternally, netIdr }) => ({
    action: isPaidExternally ? 'month_marked_paid' : 'month_marked_unpaid',
    month,
    amountIdr: netIdr,
  }),
})

const getTemplate = defineOwnerRoute({
  method: 'get',
  path: '/report-template',
  summary: "Download an empty workbook for the owner's own figures",
  response: XLSX_TYPE,
  handle: async (_context, { request }) => ({
    content: await createTemplate(getRequestLanguage(request)),
    contentType: XLSX_TYPE,
    fileName: 'report-template.xlsx',
  }),
})

export const reportsModule: ServerModule = {
  name: 'reports',
  routes: [
    ...previewRoutes,
    getVersions,
    getFile,
    postRestore,
    postRecalculation,
    putPaidMark,
    getTemplate,
  ],
  jobs: [remindMissingReportsJob, deleteAbandonedPreviewsJob],
  webhooks: [creatorAddedWebhook],
}
