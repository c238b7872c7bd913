import { isAxiosError } from 'axios'
import i18next from 'i18next'

export type ErrorDetails = Record<string, unknown>

/**
 * A request that did not succeed. `status` is 0 when no response arrived, and `code` is then
 * `timeout`, `unreachable`, `offline` (not sent) or `cancelled` (by the owner).
 */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string = code,
    readonly details: ErrorDetails = {},
  ) {
    super(message)
  }

  /** True if the server refused the request, so that it certainly had no effect. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500
  }
}

function readErrorBody(data: unknown): ErrorDetails {
  try {
    // A download's error body is JSON in an ArrayBuffer; a proxy's may be anything.
    const body: unknown =
      data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data
    return typeof body === 'object' ? { ...body } : {}
  } catch {
    return {}
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (!isAxiosError(error)) return new ApiError(0, 'unexpected', String(error))
  if (error.response) {
    const {
      code = 'internal_error',
      message = error.message,
      ...details
    } = readErrorBody(error.response.data)
    return new ApiError(error.response.status, String(code), String(message), details)
  }
  if (error.code === 'ERR_CANCELED') return new ApiError(0, 'cancelled')
  return new ApiError(0, error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable')
}

/** Translates `error` from its code and details. The server's message is the fallback. */
export function describeError(error: unknown): string {
  const { code, details, message } = toApiError(error)
  const count = details.count ?? details.attemptsLeft
  return i18next.t(`errors.${code}`, {
    replace: details,
    count: typeof count === 'number' ? count : undefined,
    defaultValue: message,
  })
}
