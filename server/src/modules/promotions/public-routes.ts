import { definePublicRoute } from '../../http/define-route.js'
import { ApiError } from '../../http/errors.js'
import { getRequestLanguage } from '../../http/language.js'
import { renderNotFoundPage } from '../../http/pages/not-found-page.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { idParams } from '../../http/schemas.js'
import { renderBannersPage } from './banners-page.js'
import { getImageContent } from './images.js'
import { listLiveBanners } from './queries.js'
import { liveBannerOutput } from './schemas.js'

const getLiveBanners = definePublicRoute({
  method: 'get',
  path: '/live-banners',
  summary: 'List the live banners of all agencies, newest first',
  query: pageQuery,
  response: createPageSchema(liveBannerOutput),
  handle(context, { query, request }) {
    request.res?.set('Access-Control-Allow-Origin', '*')
    return listLiveBanners(context, query)
  },
})

const getBannersPage = definePublicRoute({
  method: 'get',
  path: '/banners',
  summary: 'Show the live banners as a web page',
  query: pageQuery,
  response: 'text/html',
  async handle(context, { query, request }) {
    const language = getRequestLanguage(request)
    try {
      return renderBannersPage(context, language, await listLiveBanners(context, query))
    } catch (error) {
      // The list refuses only an invalid cursor, such as that of a truncated link.
      if (error instanceof ApiError) return renderNotFoundPage(context, language)
      throw error
    }
  },
})

const getBannerImageFile = definePublicRoute({
  method: 'get',
  path: '/banner-images/{id}',
  summary: 'Get a banner image. Its random id is unlisted until the promotion is live',
  params: idParams,
  response: 'image/jpeg',
  handle: async (context, { params }) => ({
    content: await getImageContent(context, params.id),
    contentType: 'image/jpeg',
    headers: {
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    },
  }),
})

export const publicRoutes = [getLiveBanners, getBannersPage, getBannerImageFile]
