import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import type { ColumnMapping } from './parser/types.js'
import { reportMappings, type FileLayout } from './tables.js'

/** Returns the agency's remembered mappings by header signature. */
export async function loadMappings(
  context: Context,
  agencyId: string,
): Promise<Record<string, ColumnMapping>> {
  const rows = await context.db
    .select()
    .from(reportMappings)
    .where(eq(reportMappings.agencyId, agencyId))
  return Object.fromEntries(rows.map((row) => [row.headerSignature, row.mapping]))
}

export async function saveMapping(
  context: Context,
  agencyId: string,
  { headerSignature, mapping }: FileLayout,
): Promise<void> {
  await context.db
    .insert(reportMappings)
    .values({ agencyId, headerSignature, mapping })
    .onConflictDoUpdate({
      target: [reportMappings.agencyId, reportMappings.headerSignature],
      set: { mapping },
    })
}

export function assertMappingFits({ columns }: ColumnMapping, headers: string[]): void {
  const indexes = Object.values(columns).filter((index) => index !== null)
  if (indexes.some((index) => index >= headers.length)) {
    const message = `mapping.columns: expected indexes below ${headers.length}`
    throw new ApiError(400, 'invalid_request', message)
  }
  if (new Set(indexes).size < indexes.length) {
    throw new ApiError(422, 'column_reused', 'A column can feed only one field.')
  }
}
