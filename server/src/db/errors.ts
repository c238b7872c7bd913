import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'

const UNIQUE_VIOLATION = '23505'
const CONNECTION_ERROR_CODE = /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/

function unwrapError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  const cause = unwrapError(error)
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === UNIQUE_VIOLATION &&
    cause.constraint === constraint
  )
}

export function isConnectionError(error: unknown): boolean {
  const cause = unwrapError(error)
  if (!(cause instanceof Error)) return false
  const code = 'code' in cause ? String(cause.code) : ''
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(cause.message)
}
