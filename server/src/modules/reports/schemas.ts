import { z } from 'zod'
import { pageQuery } from '../../http/pagination.js'
import { amountOutput, idSchema, instantOutput, monthSchema } from '../../http/schemas.js'
import { REPORT_FIELDS } from './parser/types.js'
import { ROW_PROBLEM_CODES } from './row-checks.js'
import { IMPORT_ORIGINS, IMPORT_STATUSES, TERMS_SOURCES } from './tables.js'

const fieldSchema = z.enum(REPORT_FIELDS)
const rowNumberSchema = z.int32().min(1)

/** Like `z.record(keys, value)`, but OpenAPI lists each key as a property. */
function createUniformObject<Key extends string, Value extends z.ZodType>(
  keys: readonly Key[],
  value: Value,
): z.ZodObject<Record<Key, Value>> {
  return z.object(Object.fromEntries(keys.map((key) => [key, value])) as Record<Key, Value>)
}

const mappingSchema = z.object({
  columns: createUniformObject(REPORT_FIELDS, z.int().min(0).nullable()),
  durationUnit: z.enum(['hours', 'minutes']),
})

export const rowParams = z.object({
  id: idSchema,
  rowNumber: z.coerce.number().pipe(rowNumberSchema),
})

export const rowsQuery = pageQuery.extend({
  filter: z.enum(['all', 'ready', 'problems']).default('all'),
})

export const previewSettingsInput = z.object({
  month: monthSchema.optional(),
  mapping: mappingSchema.optional(),
  termsSource: z.enum(TERMS_SOURCES).optional(),
})

export const addCreatorsInput = z.object({
  rowNumber: rowNumberSchema.optional().describe("Adds only this row's creator"),
})

export const confirmationInput = z.object({
  replaceExisting: z.boolean().default(false),
  isPaidExternally: z.boolean().optional().describe('Ignored when a report is replaced'),
  digest: z.string().max(100).optional().describe("Refuses a result other than this preview's"),
})

export const totalsOutput = z.object({
  creatorCount: z.int(),
  diamonds: z.number(),
  royaltyIdr: amountOutput,
  commissionIdr: amountOutput,
  bonusIdr: amountOutput,
  deductionIdr: amountOutput,
  netIdr: amountOutput,
})

const summarySchema = z.object({
  digest: z.string(),
  isProvisional: z.boolean(),
  isPaidExternallyByDefault: z.boolean(),
  rateIdr: z.number(),
  commissionPct: z.number(),
  termsChoice: z.object({ source: z.enum(TERMS_SOURCES), isMonthPaid: z.boolean() }).nullable(),
  missingFields: z.array(fieldSchema),
  blocker: z.enum(['columns_missing', 'full_report_exists', 'no_usable_rows']).nullable(),
  rowCount: z.int(),
  skippedRowCount: z.int(),
  skippedDiamonds: z.number(),
  unknownCreatorCount: z.int(),
  totals: createUniformObject(totalsOutput.keyof().options, z.number()),
  replacement: z
    .object({
      previousNetIdr: z.int(),
      isPaidExternally: z.boolean(),
      changedCount: z.int(),
      addedCount: z.int(),
      droppedCount: z.int(),
      overpaidCount: z.int(),
    })
    .nullable(),
})

/** The result of an import's latest calculation, as it is stored and sent. */
export type ImportSummary = z.output<typeof summarySchema>

const importFields = {
  id: idSchema,
  origin: z.enum(IMPORT_ORIGINS),
  month: monthSchema,
  fileName: z.string(),
}

export const importOutput = summarySchema.extend({
  ...importFields,
  status: z.enum(IMPORT_STATUSES),
  fileMonth: monthSchema.nullable(),
  headers: z.array(z.string()),
  sampleValues: z.array(z.string()),
  mapping: mappingSchema,
})

export const versionOutput = summarySchema
  .pick({ isProvisional: true, rowCount: true, skippedRowCount: true, totals: true })
  .extend({
    ...importFields,
    version: z.int(),
    importedAt: instantOutput,
    isCurrent: z.boolean(),
    canRestore: z.boolean(),
  })

export const rowOutput = z.object({
  rowNumber: z.int(),
  handle: z.string().nullable(),
  externalId: z.string().nullable(),
  displayName: z.string().nullable(),
  diamonds: z.number().nullable(),
  liveMinutes: z.number().nullable(),
  validDays: z.number().nullable(),
  creator: z.object({ id: idSchema, handle: z.string() }).nullable(),
  isLinked: z.boolean(),
  problem: z
    .object({
      code: z.enum(ROW_PROBLEM_CODES),
      field: fieldSchema,
      cell: z.string(),
      text: z.string().nullable().describe("The cell's text, if it could not be used"),
      relatedRowNumber: z.int().nullable(),
    })
    .nullable(),
})

export const changeOutput = z.object({
  creatorId: idSchema,
  handle: z.string(),
  displayName: z.string(),
  previousNetIdr: amountOutput.nullable(),
  netIdr: amountOutput.nullable(),
  overpaidIdr: amountOutput,
})
