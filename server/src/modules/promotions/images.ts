import { subDays, subMinutes } from 'date-fns'
import { and, eq, lt, notExists } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { requireRow } from '../../http/errors.js'
import { defineJob } from '../../jobs/job.js'
import type { bannerImageOutput } from './schemas.js'
import { bannerImages, promotions } from './tables.js'

const GENERATION_TIMEOUT_MINUTES = 5
const UNUSED_IMAGE_LIFETIME_DAYS = 7

export type BannerImage = z.input<typeof bannerImageOutput>

export function getImageUrl({ config }: Context, imageId: string): string {
  return `${config.PUBLIC_URL}/banner-images/${imageId}`
}

/** An image that was created before the result and is not ready counts as failed. */
export function getGenerationCutoff({ clock }: Context): Date {
  return subMinutes(clock.now(), GENERATION_TIMEOUT_MINUTES)
}

export async function getBannerImage(
  context: Context,
  agencyId: string,
  id: string,
): Promise<BannerImage> {
  const rows = await context.db
    .select({
      status: bannerImages.status,
      title: bannerImages.title,
      createdAt: bannerImages.createdAt,
    })
    .from(bannerImages)
    .where(and(eq(bannerImages.id, id), eq(bannerImages.agencyId, agencyId)))
  const { status, title, createdAt } = requireRow(rows, 'image')
  if (status === 'ready') return { id, title, status, imageUrl: getImageUrl(context, id) }
  const isOverdue = createdAt < getGenerationCutoff(context)
  return { id, title, status: isOverdue ? 'failed' : status, imageUrl: null }
}

/** Stores an image. Without `content`, it is queued for generation. */
export async function createBannerImage(
  context: Context,
  agencyId: string,
  fields: { title?: string; content?: Buffer },
): Promise<BannerImage> {
  const rows = await context.db
    .insert(bannerImages)
    .values({
      ...fields,
      agencyId,
      status: fields.content ? 'ready' : 'queued',
      createdAt: context.clock.now(),
    })
    .returning({ id: bannerImages.id })
  return getBannerImage(context, agencyId, getFirstRow(rows).id)
}

export async function getImageContent(context: Context, id: string): Promise<Buffer> {
  const rows = await context.db
    .select({ content: bannerImages.content })
    .from(bannerImages)
    .where(eq(bannerImages.id, id))
  return requireRow(
    rows.flatMap((row) => (row.content ? [row.content] : [])),
    'image',
  )
}

export const deleteUnusedImagesJob = defineJob({
  name: 'delete_unused_banner_images',
  cron: '20 19 * * *',
  async run({ db, clock }) {
    const isUnused = notExists(
      db.select().from(promotions).where(eq(promotions.imageId, bannerImages.id)),
    )
    await db
      .delete(bannerImages)
      .where(
        and(lt(bannerImages.createdAt, subDays(clock.now(), UNUSED_IMAGE_LIFETIME_DAYS)), isUnused),
      )
  },
})
