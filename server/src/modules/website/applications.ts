import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js'
import { createNotification } from '../notifications/create.js'
import type { applicationInput } from './schemas.js'
import { applications, type Application } from './tables.js'

type NewApplication = z.output<typeof applicationInput> & { isReferred: boolean }

const ADDRESS_LIMIT: RateLimit = { name: 'apply-address', maxCount: 10, windowSeconds: 3600 }
const AGENCY_LIMIT: RateLimit = { name: 'apply-agency', maxCount: 200, windowSeconds: 3600 }

/** The address is counted first, so that one address cannot use up the agency's limit. */
export async function consumeApplicationLimits(
  context: Context,
  agencyId: string,
  address: string,
): Promise<void> {
  await consumeRateLimit(context, ADDRESS_LIMIT, address)
  await consumeRateLimit(context, AGENCY_LIMIT, agencyId)
}

/** A repeat with the same phone and handle is ignored, so that a visitor cannot detect or edit it. */
export function saveApplication(
  context: Context,
  agencyId: string,
  application: NewApplication,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const insertedRows = await context.db
      .insert(applications)
      .values({ ...application, agencyId, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning({ id: applications.id })
    if (insertedRows.length === 0) return
    await createNotification(context, {
      agencyId,
      kind: 'platform',
      texts: {
        en: { title: 'New application', body: 'A creator applied on your website.' },
        id: { title: 'Pendaftar baru', body: 'Seorang kreator mendaftar lewat situs Anda.' },
      },
      targetRoute: '/talent?tab=applicants',
    })
  })
}

export async function listApplications(
  context: Context,
  agencyId: string,
  query: PageQuery,
): Promise<Page<Application>> {
  const keyset = createKeyset(query, 'desc', [applications.createdAt, applications.id])
  const rows = await context.db
    .select()
    .from(applications)
    .where(and(eq(applications.agencyId, agencyId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.createdAt, row.id])
}

export async function deleteApplication(
  context: Context,
  agencyId: string,
  id: string,
): Promise<void> {
  const deletedRows = await context.db
    .delete(applications)
    .where(and(eq(applications.agencyId, agencyId), eq(applications.id, id)))
    .returning({ id: applications.id })
  requireRow(deletedRows, 'application')
}
