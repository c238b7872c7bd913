import { z } from 'zod'
import type { Webhook } from '../integrations/webhooks.js'
import type { ServerModule } from '../modules/module.js'
import type { Guard, Route } from './route.js'

const SECURITY: Record<Guard, object[]> = {
  public: [],
  platform: [{ platformKey: [] }],
  owner: [{ session: [] }],
  pin: [{ session: [], pinToken: [], idempotencyKey: [] }],
}

const errorSchema = z.looseObject({ code: z.string(), message: z.string() })

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    override({ jsonSchema }) {
      if (jsonSchema.format) delete jsonSchema.pattern
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum
      if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties
    },
  })
  return jsonSchema
}

function describeParameters(location: 'path' | 'query', schema: z.ZodObject | undefined): object[] {
  if (!schema) return []
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input')
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }))
}

function describeRequestBody({ body, upload }: Route): object | undefined {
  if (!body && !upload) return undefined
  const schema = toJsonSchema(body ?? z.object({}), 'input')
  if (!upload) return { required: true, content: { 'application/json': { schema } } }
  schema.properties = { file: { type: 'string', format: 'binary' }, ...schema.properties }
  schema.required = ['file', ...(schema.required ?? [])]
  return { required: true, content: { 'multipart/form-data': { schema } } }
}

function describeOperation(route: Route, tag: string): object {
  const content =
    typeof route.response === 'string'
      ? { [route.response]: {} }
      : { 'application/json': { schema: toJsonSchema(route.response, 'output') } }
  return {
    summary: route.summary,
    tags: [tag],
    security: SECURITY[route.guard],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
    ],
    requestBody: describeRequestBody(route),
    responses: {
      200: { description: 'Success', content },
      default: { $ref: '#/components/responses/Error' },
    },
  }
}

function describeWebhook({ type, summary, data }: Webhook): object {
  const schema = toJsonSchema(
    z.object({ type: z.literal(type), timestamp: z.iso.datetime(), data }),
    'output',
  )
  return {
    post: {
      summary,
      requestBody: { content: { 'application/json': { schema } } },
      responses: { 200: { description: 'Any 2xx status acknowledges the webhook.' } },
    },
  }
}

export function createOpenApiDocument(modules: ServerModule[]): object {
  const paths: Record<string, object> = {}
  for (const { name, routes } of modules) {
    for (const route of routes) {
      paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route, name) }
    }
  }
  const webhooks = modules.flatMap((module) => module.webhooks ?? [])
  const socketEvents = modules.flatMap((module) => module.socketEvents ?? [])
  const socketPayloads = socketEvents.map((event) => [
    event.name,
    event.payload.describe(event.summary),
  ])
  return {
    openapi: '3.1.0',
    info: { title: 'Sanggar API', version: '1.1.0' },
    paths,
    webhooks: Object.fromEntries(
      webhooks.map((webhook) => [webhook.type, describeWebhook(webhook)]),
    ),
    components: {
      schemas: {
        SocketEvents: toJsonSchema(z.object(Object.fromEntries(socketPayloads)), 'output'),
      },
      responses: {
        Error: {
          description: 'A refusal or failure. Further fields hold the details of `code`.',
          content: { 'application/json': { schema: toJsonSchema(errorSchema, 'output') } },
        },
      },
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        platformKey: { type: 'http', scheme: 'bearer' },
        pinToken: { type: 'apiKey', in: 'header', name: 'X-Pin-Token' },
        idempotencyKey: { type: 'apiKey', in: 'header', name: 'Idempotency-Key' },
      },
    },
  }
}
