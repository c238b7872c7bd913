import { promisify } from 'node:util'
import { eq } from 'drizzle-orm'
import express, { type Request } from 'express'
import { z } from 'zod'
import type { Context } from '../../context.js'
import { definePublicRoute } from '../../http/define-route.js'
import { ApiError } from '../../http/errors.js'
import { getRequestLanguage } from '../../http/language.js'
import { renderNotFoundPage } from '../../http/pages/not-found-page.js'
import type { FileResponse } from '../../http/route.js'
import { languageSchema } from '../../http/schemas.js'
import { agencies, type Agency } from '../agencies/tables.js'
import { consumeApplicationLimits, saveApplication } from './applications.js'
import { getWebsitePath } from './links.js'
import { renderAgencyPage, type Visit } from './page/render.js'
import { applicationInput } from './schemas.js'

const parseFormBody = promisify(express.urlencoded({ limit: '32kb' }))

// A visitor gets a page for any input, never a JSON error, so these schemas refuse nothing.
const lenientText = z.string().catch('')
const slugParams = z.object({ slug: z.string() })
const visitQuery = z.object({
  ref: lenientText.optional().describe("The agency's referral code"),
  lang: languageSchema.optional().catch(undefined).describe('Overrides Accept-Language'),
  applied: lenientText.optional().describe('Shows the confirmation in place of the form'),
})
const formValuesSchema = z.object({
  name: lenientText,
  handle: lenientText,
  phone: lenientText,
  message: lenientText,
})

async function findAgency(
  context: Context,
  column: 'slug' | 'referralCode',
  value: string,
): Promise<Agency | undefined> {
  if (!/^[\w-]+$/.test(value)) return undefined
  const [agency] = await context.db.select().from(agencies).where(eq(agencies[column], value))
  return agency
}

async function serveVisit(
  context: Context,
  input: { params: { slug: string }; query: z.output<typeof visitQuery>; request: Request },
  respond: (visit: Visit) => Promise<FileResponse>,
): Promise<FileResponse> {
  const { ref, lang } = input.query
  const language = lang ?? getRequestLanguage(input.request)
  const agency = await findAgency(context, 'slug', input.params.slug.toLowerCase())
  if (!agency) return renderNotFoundPage(context, language)
  const parameters = { ref: ref === agency.referralCode ? ref : undefined, lang }
  return respond({ agency, language, parameters })
}

function createRedirect(path: string): FileResponse {
  return { status: 303, content: '', contentType: 'text/html', headers: { Location: path } }
}

async function submitApplication(
  context: Context,
  visit: Visit,
  request: Request,
): Promise<FileResponse> {
  const { agency, parameters } = visit
  await parseFormBody(request, request.res!)
  const values = formValuesSchema.parse({ ...request.body })
  const { data, error } = applicationInput.safeParse(values)
  if (error) {
    const invalidFields = error.issues.map(({ path }) => String(path[0]))
    return { ...(await renderAgencyPage(context, visit, { values, invalidFields })), status: 400 }
  }
  try {
    await consumeApplicationLimits(context, agency.id, request.ip ?? '')
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    const form = { values, retryAfterMinutes: Number(error.details.retryAfterMinutes) }
    return { ...(await renderAgencyPage(context, visit, form)), status: error.status }
  }
  await saveApplication(context, agency.id, { ...data, isReferred: parameters.ref !== undefined })
  return createRedirect(`${getWebsitePath(agency, { ...parameters, applied: '1' })}#apply`)
}

const getAgencyPage = definePublicRoute({
  method: 'get',
  path: '/a/{slug}',
  summary: "Get an agency's website",
  params: slugParams,
  query: visitQuery,
  response: 'text/html',
  handle: (context, input) =>
    serveVisit(context, input, (visit) =>
      renderAgencyPage(context, visit, { isSent: Boolean(input.query.applied) }),
    ),
})

const postApplication = definePublicRoute({
  method: 'post',
  path: '/a/{slug}',
  summary: 'Apply with the URL-encoded fields name, handle, phone and message. Success redirects',
  params: slugParams,
  query: visitQuery,
  response: 'text/html',
  handle: (context, input) =>
    serveVisit(context, input, (visit) => submitApplication(context, visit, input.request)),
})

const getReferral = definePublicRoute({
  method: 'get',
  path: '/r/{code}',
  summary: "Redirect a referral link to the agency's website",
  params: z.object({ code: z.string() }),
  response: 'text/html',
  async handle(context, { params, request }) {
    const agency = await findAgency(context, 'referralCode', params.code.toUpperCase())
    if (!agency) return renderNotFoundPage(context, getRequestLanguage(request))
    return createRedirect(getWebsitePath(agency, { ref: agency.referralCode }))
  },
})

export const pageRoutes = [getAgencyPage, postApplication, getReferral]
