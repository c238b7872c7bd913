import { and, eq, lte, notExists, sql } from 'drizzle-orm'
import { runInTransaction } from '../../context.js'
import { bindArray } from '../../db/rows.js'
import { defineJob } from '../../jobs/job.js'
import { reportFiles, reportImports } from './tables.js'

const PREVIEW_LIFETIME_MS = 24 * 60 * 60 * 1000

export const deleteAbandonedPreviewsJob = defineJob({
  name: 'delete_abandoned_previews',
  cron: '17 * * * *',
  run: (context) =>
    runInTransaction(context, async ({ db, clock }) => {
      const cutoff = new Date(clock.now().getTime() - PREVIEW_LIFETIME_MS)
      const previews = await db
        .delete(reportImports)
        .where(and(eq(reportImports.status, 'previewed'), lte(reportImports.updatedAt, cutoff)))
        .returning({ fileId: reportImports.fileId })
      const fileIds = bindArray(
        previews.map((preview) => preview.fileId),
        'uuid',
      )
      const isUnused = notExists(
        db.select().from(reportImports).where(eq(reportImports.fileId, reportFiles.id)),
      )
      await db.delete(reportFiles).where(and(sql`${reportFiles.id} = any(${fileIds})`, isUnused))
    }),
})
