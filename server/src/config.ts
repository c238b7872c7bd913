import { z } from 'zod'

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''))

const configSchema = z
  .object({
    DATABASE_URL: z.string(),
    PORT: z.string().transform(Number).pipe(z.int().min(0).max(65535)),
    PUBLIC_URL: httpUrlSchema,
    PLATFORM_API_KEY: z.string(),
    PIN_PEPPER: z.string(),
    PLATFORM_CHECKOUT_URL: httpUrlSchema.optional(),
    PLATFORM_WEBHOOK_URL: httpUrlSchema.optional(),
    PLATFORM_WEBHOOK_SECRET: z
      .string()
      .regex(/^whsec_[A-Za-z0-9+/]+=*$/)
      .optional(),
    AI_BASE_URL: httpUrlSchema.optional(),
    AI_API_KEY: z.string().optional(),
    AI_CHAT_MODEL: z.string().optional(),
    AI_IMAGE_MODEL: z.string().optional(),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((config) => !config.PLATFORM_WEBHOOK_URL || config.PLATFORM_WEBHOOK_SECRET, {
    path: ['PLATFORM_WEBHOOK_SECRET'],
    message: 'required when PLATFORM_WEBHOOK_URL is set',
  })

export type Config = z.output<typeof configSchema>

/** Parses the settings in `environment`. An empty variable counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
    { error: (issue) => (issue.input === undefined ? 'required' : undefined) },
  )
  if (result.success) return result.data
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`)
  throw new Error(`Invalid settings. ${problems.join('; ')}`)
}

/** For the commands that need no other setting. */
export function readDatabaseUrl(environment: Record<string, string | undefined>): string {
  if (!environment.DATABASE_URL) throw new Error('Invalid settings. DATABASE_URL: required')
  return environment.DATABASE_URL
}
