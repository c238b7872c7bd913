import { z } from 'zod'
import type { Context } from '../../context.js'
import { defineOwnerRoute } from '../../http/define-route.js'
import { getRequestLanguage } from '../../http/language.js'
import { consumeRateLimit } from '../../http/rate-limit.js'
import type { RouteInput } from '../../http/route.js'
import { idSchema, languageSchema, monthParams, monthSchema } from '../../http/schemas.js'
import type { Session } from '../auth/sessions.js'
import type { ServerModule } from '../module.js'
import { getRecapExport } from './recap-export.js'
import { renderFile } from './render.js'
import { formatStatementText } from './statement-text.js'
import { getStatement, type Statement } from './statement.js'
import { getWalletExport } from './wallet-export.js'

const PDF_TYPE = 'application/pdf'
const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'
const WORKBOOK_LIMIT = { name: 'workbook_export', maxCount: 10, windowSeconds: 60 }

const statementParams = monthParams.extend({ id: idSchema })
const statementQuery = z.object({
  language: languageSchema.optional().describe('Defaults to the Accept-Language header.'),
})

function getRequestedStatement(
  context: Context,
  {
    session,
    params,
    query,
    request,
  }: RouteInput<typeof statementParams, typeof statementQuery, undefined> & { session: Session },
): Promise<Statement> {
  const key = { agencyId: session.agencyId, month: params.month, creatorId: params.id }
  return getStatement(context, key, query.language ?? getRequestLanguage(request))
}

const getStatementText = defineOwnerRoute({
  method: 'get',
  path: '/recaps/{month}/creators/{id}/statement',
  summary: "Get a creator's monthly statement as text for a chat app",
  params: statementParams,
  query: statementQuery,
  response: z.object({ text: z.string() }),
  handle: async (context, input) => ({
    text: formatStatementText(await getRequestedStatement(context, input)),
  }),
})

const getStatementPdf = defineOwnerRoute({
  method: 'get',
  path: '/recaps/{month}/creators/{id}/statement/pdf',
  summary: "Download a creator's monthly statement as a PDF",
  params: statementParams,
  query: statementQuery,
  response: PDF_TYPE,
  async handle(context, input) {
    const statement = await getRequestedStatement(context, input)
    const fileName = `statement-${statement.handle.replace(/[^\w.]/g, '-')}-${input.params.month}.pdf`
    return { content: await renderFile({ statement }), contentType: PDF_TYPE, fileName }
  },
})

const getRecapWorkbook = defineOwnerRoute({
  method: 'get',
  path: '/recaps/{month}/export',
  summary: "Download a month's recap and payouts as a workbook",
  params: monthParams,
  response: XLSX_TYPE,
  async handle(context, { session, params: { month }, request }) {
    await consumeRateLimit(context, WORKBOOK_LIMIT, session.agencyId)
    const recap = await getRecapExport(
      context,
      session.agencyId,
      month,
      getRequestLanguage(request),
    )
    const fileName = `recap-${month}.xlsx`
    return { content: await renderFile({ recap }), contentType: XLSX_TYPE, fileName }
  },
})

const getWalletWorkbook = defineOwnerRoute({
  method: 'get',
  path: '/wallet/export',
  summary: 'Download the wallet history, or one month of it, as a workbook',
  query: z.object({ month: monthSchema.optional() }),
  response: XLSX_TYPE,
  async handle(context, { session, query: { month }, request }) {
    await consumeRateLimit(context, WORKBOOK_LIMIT, session.agencyId)
    const wallet = await getWalletExport(context, session, month, getRequestLanguage(request))
    const fileName = `wallet-${month ?? 'history'}.xlsx`
    return { content: await renderFile({ wallet }), contentType: XLSX_TYPE, fileName }
  },
})

export const exportsModule: ServerModule = {
  name: 'exports',
  routes: [getStatementText, getStatementPdf, getRecapWorkbook, getWalletWorkbook],
}
