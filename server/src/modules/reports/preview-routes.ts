import { z } from 'zod'
import { defineOwnerRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { idParams, idSchema, monthSchema } from '../../http/schemas.js'
import { getUploadedFile } from '../../http/upload.js'
import { listNetChanges } from './changes.js'
import { confirmImport } from './confirmation.js'
import { describeImport, getImport } from './imports.js'
import { MAX_FILE_BYTES } from './parser/limits.js'
import { updatePreview, uploadReport } from './previews.js'
import { listRows } from './row-list.js'
import {
  addCreatorsInput,
  changeOutput,
  confirmationInput,
  importOutput,
  previewSettingsInput,
  rowOutput,
  rowParams,
  rowsQuery,
} from './schemas.js'
import { addUnknownCreators, linkRow } from './unknown-creators.js'

const postReport = defineOwnerRoute({
  method: 'post',
  path: '/reports',
  summary: "Upload a report and get its preview. The month defaults to the file's, or last month",
  upload: { maxBytes: MAX_FILE_BYTES },
  body: z.object({ month: monthSchema.optional() }),
  response: importOutput,
  handle: (context, { session, request, body }) =>
    uploadReport(context, session, getUploadedFile(request), body.month).then(describeImport),
})

const getReport = defineOwnerRoute({
  method: 'get',
  path: '/reports/{id}',
  summary: 'Get a preview or a confirmed import',
  params: idParams,
  response: importOutput,
  handle: (context, { session, params }) =>
    getImport(context, session.agencyId, params.id).then(describeImport),
})

const patchReport = defineOwnerRoute({
  method: 'patch',
  path: '/reports/{id}',
  summary: "Change a preview's month, column mapping or terms, and calculate it again",
  params: idParams,
  body: previewSettingsInput,
  response: importOutput,
  handle: (context, { session, params, body }) =>
    updatePreview(context, session, params.id, body).then(describeImport),
})

const getRows = defineOwnerRoute({
  method: 'get',
  path: '/reports/{id}/rows',
  summary: "List a report's rows, problems first",
  params: idParams,
  query: rowsQuery,
  response: createPageSchema(rowOutput),
  handle: async (context, { session, params, query }) =>
    listRows(context, await getImport(context, session.agencyId, params.id), query),
})

const getChanges = defineOwnerRoute({
  method: 'get',
  path: '/reports/{id}/changes',
  summary: 'List the creators whose net differs from the recap that the report replaces',
  params: idParams,
  query: pageQuery,
  response: createPageSchema(changeOutput),
  async handle(context, { session, params, query }) {
    const report = await getImport(context, session.agencyId, params.id)
    return listNetChanges(context, report.id, query)
  },
})

const postCreators = defineOwnerRoute({
  method: 'post',
  path: '/reports/{id}/creators',
  summary: "Add a preview's unknown handles as creators",
  params: idParams,
  body: addCreatorsInput,
  response: importOutput,
  handle: (context, { session, params, body }) =>
    addUnknownCreators(context, session, params.id, body.rowNumber).then(describeImport),
})

const putLink = defineOwnerRoute({
  method: 'put',
  path: '/reports/{id}/rows/{rowNumber}/link',
  summary: 'Link a row to an existing creator, or remove the link with null',
  params: rowParams,
  body: z.object({ creatorId: idSchema.nullable() }),
  response: importOutput,
  handle: (context, { session, params, body }) =>
    linkRow(context, session, params, body.creatorId).then(describeImport),
})

const postConfirmation = defineOwnerRoute({
  method: 'post',
  path: '/reports/{id}/confirm',
  summary: "Store a preview as its month's recap",
  params: idParams,
  body: confirmationInput,
  response: importOutput,
  handle: (context, { session, params, body }) =>
    confirmImport(context, session, params.id, body).then(describeImport),
})

export const previewRoutes = [
  postReport,
  getReport,
  patchReport,
  getRows,
  getChanges,
  postCreators,
  putLink,
  postConfirmation,
]
