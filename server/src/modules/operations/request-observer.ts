import type { RequestHandler } from 'express'
import type { Logger } from 'pino'
import { requestDuration } from './metrics.js'

/** Logs and measures each request. The status of one that got no complete response is `aborted`. */
export function createRequestObserver(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const stopTimer = requestDuration.startTimer()
    response.on('close', () => {
      const { method, path } = request
      const status = response.writableFinished ? response.statusCode : 'aborted'
      // The label is the route's pattern, not the path, so that ids create no new series.
      const seconds = stopTimer({ method, route: request.route?.path ?? 'unknown', status })
      logger.info({ method, path, status, durationMs: Math.round(seconds * 1000) }, 'Request')
    })
    next()
  }
}
