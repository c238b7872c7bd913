import express, { type Express, type RequestHandler } from 'express'
import helmet from 'helmet'
import type { Context } from './context.js'
import { createErrorHandler } from './http/error-handler.js'
import { ApiError } from './http/errors.js'
import { routes } from './modules/index.js'
import { createRequestObserver } from './modules/operations/request-observer.js'

/** `middleware` runs before every route. */
export function createApp(context: Context, middleware: RequestHandler[] = []): Express {
  const app = express()
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT)
  app.set('etag', false)
  app.use(
    createRequestObserver(context.logger),
    helmet(),
    ...middleware,
    express.json({ limit: '256kb' }),
  )
  for (const route of routes) {
    app[route.method](route.path.replace(/{(\w+)}/g, ':$1'), (request, response) => {
      response.set('Cache-Control', 'no-store')
      return route.serve(context, request, response)
    })
  }
  app.use(() => {
    throw new ApiError(404, 'not_found', 'The route does not exist.')
  })
  app.use(createErrorHandler(context.logger))
  return app
}
