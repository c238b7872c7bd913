export type ErrorDetails = Record<string, unknown>

/** A refusal, sent as `{code, message, ...details}`. The app words it from `code` and `details`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message)
  }

  toBody(): ErrorDetails {
    const details = JSON.stringify(this.details, (_key, value: unknown) =>
      typeof value === 'bigint' ? Number(value) : value,
    )
    return { ...(JSON.parse(details) as ErrorDetails), code: this.code, message: this.message }
  }
}

/** Returns the first of `rows`, or refuses with 404. Another agency's record is also "not found". */
export function requireRow<Row>(rows: Row[], resourceName: string): Row {
  const [row] = rows
  if (row === undefined) throw new ApiError(404, 'not_found', `The ${resourceName} does not exist.`)
  return row
}

/** Refuses a repeated platform `PUT` whose `fields` differ from the stored record. */
export function assertFieldsUnchanged<Fields extends object>(
  stored: NoInfer<Fields>,
  fields: Fields,
): void {
  const fieldNames = Object.keys(fields) as (keyof Fields)[]
  const field = fieldNames.find((name) => stored[name] !== fields[name])
  if (field !== undefined) {
    throw new ApiError(409, 'immutable_field', `${String(field)} cannot be changed.`, { field })
  }
}
