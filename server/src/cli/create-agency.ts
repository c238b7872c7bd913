import { randomUUID } from 'node:crypto'
import { parseArgs } from 'node:util'
import { z } from 'zod'
import { readConfig } from '../config.js'
import { runInTransaction, type Context } from '../context.js'
import { createDatabase, createPool } from '../db/client.js'
import { monthSchema } from '../http/schemas.js'
import { systemClock } from '../lib/clock.js'
import { createLogger } from '../lib/logger.js'
import { generateToken } from '../lib/tokens.js'
import { agencyInput } from '../modules/agencies/schemas.js'
import { saveAgency } from '../modules/agencies/service.js'
import { saveAccount } from '../modules/auth/accounts.js'
import { accountInput } from '../modules/auth/schemas.js'
import { rateInput } from '../modules/pricing/schemas.js'
import { saveDiamondRate } from '../modules/pricing/service.js'
import { runCommand } from './run-command.js'

const numberTextSchema = z.string().min(1).transform(Number)

const optionsSchema = z.object({
  name: agencyInput.shape.name,
  commission: numberTextSchema.pipe(agencyInput.shape.commissionPct),
  'owner-name': accountInput.shape.name,
  'owner-email': accountInput.shape.email,
  rate: numberTextSchema.pipe(rateInput),
  'rate-from': monthSchema,
})

function readOptions(): z.output<typeof optionsSchema> {
  const names = Object.keys(optionsSchema.shape)
  const { values } = parseArgs({
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' as const }])),
  })
  const result = optionsSchema.safeParse({ ...values })
  if (result.success) return result.data
  throw new Error(
    result.error.issues.map((issue) => `--${issue.path.join('.')}: ${issue.message}`).join('\n'),
  )
}

runCommand(async () => {
  const options = readOptions()
  const config = readConfig(process.env)
  const logger = createLogger(config.LOG_LEVEL)
  const pool = createPool(config.DATABASE_URL, 1, logger)
  // A new agency has no sockets, so there is nobody to publish to.
  const publisher = { publish: () => {} }
  const context: Context = {
    config,
    logger,
    pool,
    publisher,
    db: createDatabase(pool),
    clock: systemClock,
  }
  const agencyId = randomUUID()
  const password = generateToken().slice(0, 20)
  await runInTransaction(context, async (context) => {
    await saveAgency(context, agencyId, { name: options.name, commissionPct: options.commission })
    await saveAccount(context, randomUUID(), {
      agencyId,
      password,
      role: 'owner',
      name: options['owner-name'],
      email: options['owner-email'],
    })
    await saveDiamondRate(context, options['rate-from'], options.rate)
  })
  await pool.end()
  console.log(
    `Agency id: ${agencyId}\nOwner email: ${options['owner-email']}\nOwner password: ${password}`,
  )
})
