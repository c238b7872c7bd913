import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form'
import type { Schema } from './validation'

/**
 * Validates a form with `schema`, and reports each field's first issue. It replaces
 * `@hookform/resolvers`, which adds Zod 4's core and a second copy of react-hook-form to the bundle.
 */
export function createResolver<Values extends FieldValues, Output>(
  schema: Schema<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values)
    if (result.success) return { values: result.data, errors: {} }
    const errors: FieldErrors<Values> = {}
    for (const issue of result.error.issues) {
      const name = issue.path.join('.')
      if (!get(errors, name)) set(errors, name, { type: issue.code, message: issue.message })
    }
    return { values: {}, errors }
  }
}
