import { randomInt } from 'node:crypto'
import { and, eq, gte } from 'drizzle-orm'
import type { Config } from '../../config.js'
import { runInTransaction, type Context } from '../../context.js'
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js'
import { createAiClient } from '../../integrations/ai-client.js'
import { defineJob, enqueueJobs } from '../../jobs/job.js'
import { composeBanner } from './banner-composition.js'
import { createBannerImage, getGenerationCutoff, type BannerImage } from './images.js'
import { bannerImages } from './tables.js'

export const GENERATION_LIMIT: RateLimit = {
  name: 'banner-generation',
  maxCount: 20,
  windowSeconds: 3600,
}

/** Each queue runs one job at a time, so a slow model leaves the worker's other slots to webhooks. */
const QUEUE_COUNT = 2

function createPrompt(title: string): string {
  return [
    'A wide background for a promotional banner of a live-streaming talent agency in Indonesia.',
    `Its theme is ${JSON.stringify(title)}.`,
    'Bold editorial illustration. Keep the left half plain and dark, and the subject at the right, at mid height.',
    'No text, letters, numbers, logos or real people.',
  ].join(' ')
}

async function requestBackground(config: Config, title: string): Promise<Buffer> {
  const { client, model } = createAiClient(config, 'image')
  const { data } = await client.images.generate({
    model,
    prompt: createPrompt(title),
    // The GPT image models always answer in base64 and do not support this parameter.
    response_format: model.includes('gpt-image') ? undefined : 'b64_json',
  })
  const encodedImage = data?.[0]?.b64_json
  if (!encodedImage) throw new Error(`Model ${model} answered without b64_json`)
  return Buffer.from(encodedImage, 'base64')
}

export const generateBannerJob = defineJob<{ imageId: string; title: string }>({
  name: 'generate_banner',
  async run(context, { imageId, title }) {
    const { config, db, logger } = context
    const imageFilter = eq(bannerImages.id, imageId)
    const claim = await db
      .update(bannerImages)
      .set({ status: 'generating' })
      .where(
        and(
          imageFilter,
          eq(bannerImages.status, 'queued'),
          gte(bannerImages.createdAt, getGenerationCutoff(context)),
        ),
      )
    if (claim.rowCount === 0) return
    try {
      const content = await composeBanner(await requestBackground(config, title), title)
      await db.update(bannerImages).set({ status: 'ready', content }).where(imageFilter)
    } catch (error) {
      // The owner is waiting and can regenerate, so the queue does not retry.
      logger.warn({ err: error, imageId }, 'Banner generation failed')
      await db.update(bannerImages).set({ status: 'failed' }).where(imageFilter)
    }
  },
})

export async function startBannerGeneration(
  context: Context,
  agencyId: string,
  title: string,
): Promise<BannerImage> {
  // Refuses with 503 before the request counts towards the limit.
  createAiClient(context.config, 'image')
  await consumeRateLimit(context, GENERATION_LIMIT, agencyId)
  return runInTransaction(context, async (context) => {
    const image = await createBannerImage(context, agencyId, { title })
    const queueName = `banners-${randomInt(QUEUE_COUNT)}`
    await enqueueJobs(context, generateBannerJob, [{ imageId: image.id, title }], { queueName })
    return image
  })
}
