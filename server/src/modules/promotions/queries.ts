import { and, eq, gt } from 'drizzle-orm'
import { millisecondsInDay } from 'date-fns/constants'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { agencies } from '../agencies/tables.js'
import { getImageUrl } from './images.js'
import type { liveBannerOutput, promotionOutput } from './schemas.js'
import { promotions, type Promotion } from './tables.js'

export type PromotionView = Promotion & z.input<typeof promotionOutput>
export type LiveBanner = z.input<typeof liveBannerOutput>

function countRemainingDays({ status, endsAt }: Promotion, now: Date): number | null {
  if (status !== 'live' || !endsAt) return null
  return Math.max(0, Math.ceil((endsAt.getTime() - now.getTime()) / millisecondsInDay))
}

export function toPromotionView(context: Context, promotion: Promotion): PromotionView {
  return {
    ...promotion,
    remainingDays: countRemainingDays(promotion, context.clock.now()),
    imageUrl: getImageUrl(context, promotion.imageId),
  }
}

export async function getPromotion(
  context: Context,
  agencyId: string,
  id: string,
): Promise<PromotionView> {
  const rows = await context.db
    .select()
    .from(promotions)
    .where(and(eq(promotions.id, id), eq(promotions.agencyId, agencyId)))
  return toPromotionView(context, requireRow(rows, 'promotion'))
}

export async function listPromotions(
  context: Context,
  agencyId: string,
  query: PageQuery,
): Promise<Page<PromotionView>> {
  const keyset = createKeyset(query, 'desc', [promotions.submittedAt, promotions.id])
  const rows = await context.db
    .select()
    .from(promotions)
    .where(and(eq(promotions.agencyId, agencyId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const views = rows.map((row) => toPromotionView(context, row))
  return keyset.toPage(views, (view) => [view.submittedAt, view.id])
}

/** Lists all agencies' live banners. One past its end is left out before the job has ended it. */
export async function listLiveBanners(
  context: Context,
  query: PageQuery,
): Promise<Page<LiveBanner>> {
  const keyset = createKeyset(query, 'desc', [promotions.startsAt, promotions.id])
  const rows = await context.db
    .select({ promotion: promotions, agencyName: agencies.name })
    .from(promotions)
    .innerJoin(agencies, eq(agencies.id, promotions.agencyId))
    .where(
      and(eq(promotions.status, 'live'), gt(promotions.endsAt, context.clock.now()), keyset.where),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const banners = rows.map(({ promotion, agencyName }) => ({
    ...toPromotionView(context, promotion),
    agencyName,
  }))
  return keyset.toPage(banners, (banner) => [banner.startsAt ?? banner.submittedAt, banner.id])
}
