import { z } from 'zod'
import type { Route } from './route.js'

type JsonSchema = z.core.JSONSchema.BaseSchema

const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
] as const

function collectLimits(schema: JsonSchema, fieldPath: string[]): [string, object][] {
  const limits = LIMIT_KEYWORDS.filter((keyword) => keyword in schema).map((keyword) => [
    keyword,
    schema[keyword],
  ])
  const variants = [schema.items ?? [], schema.anyOf ?? []].flat() as JsonSchema[]
  const properties = Object.entries(schema.properties ?? {}) as [string, JsonSchema][]
  const nestedLimits = [
    ...variants.flatMap((variant) => collectLimits(variant, fieldPath)),
    ...properties.flatMap(([name, property]) => collectLimits(property, [...fieldPath, name])),
  ]
  return limits.length > 0
    ? [...nestedLimits, [fieldPath.join('.'), Object.fromEntries(limits)]]
    : nestedLimits
}

/** Lists the bounds of the app's request bodies, so that its forms use the server's values. */
export function listInputLimits(routes: Route[]): object {
  const entries = routes.flatMap(({ guard, method, path, body }) => {
    if (guard === 'platform' || !body) return []
    const limits = collectLimits(z.toJSONSchema(body, { io: 'input' }), [])
    return limits.length > 0 ? [[`${method} ${path}`, Object.fromEntries(limits)]] : []
  })
  return Object.fromEntries(entries)
}
