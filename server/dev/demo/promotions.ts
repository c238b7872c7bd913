import type { Context } from '../../src/context.js'
import { composeBanner } from '../../src/modules/promotions/banner-composition.js'
import { createBannerImage } from '../../src/modules/promotions/images.js'
import { decidePromotion } from '../../src/modules/promotions/review.js'
import { advancePromotionsJob } from '../../src/modules/promotions/schedule.js'
import type { Decision } from '../../src/modules/promotions/schemas.js'
import { quotePromotion, submitPromotion } from '../../src/modules/promotions/submission.js'
import { drawBackground } from '../ai-stand-in/backgrounds.js'
import { rewindClock, type DemoAgency } from './agency.js'

type DemoPromotion = {
  title: string
  path: string
  daysAgo: number
  days: number
  decision?: Decision
}

const APPROVAL: Decision = { status: 'approved' }

/** Oldest first. */
const PROMOTIONS: DemoPromotion[] = [
  { title: 'Year-end showcase', path: 'showcase', daysAgo: 24.2, days: 5, decision: APPROVAL },
  {
    title: 'Guaranteed income for new hosts',
    path: 'join',
    daysAgo: 12.1,
    days: 10,
    decision: { status: 'rejected', reason: 'Banners may not promise earnings.' },
  },
  {
    title: 'Friday night live battles',
    path: 'battles',
    daysAgo: 6.3,
    days: 21,
    decision: APPROVAL,
  },
  {
    title: 'Open audition for new hosts',
    path: 'audition',
    daysAgo: 4.4,
    days: 7,
    decision: APPROVAL,
  },
  { title: 'Join the Diamond Sprint', path: 'sprint', daysAgo: 0.1, days: 14 },
]

export async function seedPromotions(context: Context, agency: DemoAgency): Promise<void> {
  const contents = await Promise.all(
    PROMOTIONS.map(async ({ title }, index) =>
      composeBanner(await drawBackground(index + 12), title),
    ),
  )
  for (const [index, { title, path, daysAgo, days, decision }] of PROMOTIONS.entries()) {
    const submissionContext = rewindClock(context, daysAgo)
    const image = await createBannerImage(submissionContext, agency.id, {
      title,
      content: contents[index],
    })
    const { costIdr } = await quotePromotion(context, agency.id, days)
    const input = {
      title,
      days,
      costIdr,
      imageId: image.id,
      targetUrl: `https://bintangtimur.example/${path}`,
    }
    const { id } = await submitPromotion(submissionContext, agency.id, input)
    if (!decision) continue
    const reviewContext = rewindClock(context, daysAgo - 0.2)
    await decidePromotion(reviewContext, id, decision)
    await advancePromotionsJob.run(reviewContext)
  }
  await advancePromotionsJob.run(context)
}
