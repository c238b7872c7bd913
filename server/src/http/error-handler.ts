import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import { isConnectionError } from '../db/errors.js'
import { ApiError } from './errors.js'

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  // Express and its body parser report a malformed request as an error with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? error.status : undefined
  if (status === 413) return new ApiError(413, 'body_too_large', 'The request body exceeds 256 KB.')
  if (status === 400 || status === 415) {
    return new ApiError(status, 'invalid_request', 'The request is malformed.')
  }
  if (isConnectionError(error)) {
    return new ApiError(
      503,
      'service_unavailable',
      'The database is unavailable. Try again shortly.',
    )
  }
  return new ApiError(500, 'internal_error', 'The server could not complete the request.')
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = toApiError(error)
    if (apiError !== error && apiError.status >= 500) logger.error({ err: error }, 'Request failed')
    if (response.headersSent) response.destroy()
    else response.status(apiError.status).json(apiError.toBody())
  }
}
