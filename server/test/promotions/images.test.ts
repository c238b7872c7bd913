import sharp from 'sharp'
import { describe, expect, it, onTestFinished } from 'vitest'
import { GENERATION_LIMIT } from '../../src/modules/promotions/banner-generation.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { createImage, createPromotionBody, uploadImage } from './support.js'

const server = useTestServer()

async function downloadImage(url: string): Promise<Buffer> {
  return Buffer.from(await (await fetch(url)).arrayBuffer())
}

describe('an upload', () => {
  it('is rotated, cropped to 1200x400 and stripped of its metadata', async () => {
    const content = await createImage(900, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer()
    const { body } = await uploadImage(await createTestAgency(server), content).expect(200)
    const { format, width, height, exif } = await sharp(
      await downloadImage(body.imageUrl),
    ).metadata()
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1200, height: 400 })
  })

  it.each([
    ['1199 pixels wide', 'image_too_small', () => createImage(1199, 400).png().toBuffer()],
    ['399 pixels high', 'image_too_small', () => createImage(1200, 399).webp().toBuffer()],
    ['26 megapixels', 'image_too_many_pixels', () => createImage(6500, 4000).png().toBuffer()],
    ['over 1 MB', 'file_too_large', async () => Buffer.alloc(2 ** 20 + 1)],
    ['an SVG', 'image_unreadable', async () => Buffer.from('<svg width="1200" height="400"/>')],
    [
      'truncated',
      'image_unreadable',
      async () => (await createImage(1200, 400).jpeg().toBuffer()).subarray(0, 1000),
    ],
  ])('that is %s is refused with %s', async (_description, code, createContent) => {
    const response = await uploadImage(await createTestAgency(server), await createContent())
    expect(response.body.code).toBe(code)
  })
})

describe('generating a banner', () => {
  it('answers before the model does, and can be submitted once it is ready', async () => {
    const agency = await createTestAgency(server, { balanceIdr: 700_000 })
    const { body: image } = await agency
      .post('/promotions/banner', { title: 'Audition' })
      .expect(200)
    const body = await createPromotionBody(agency, { imageId: image.id })
    expect(image).toMatchObject({ status: 'queued', imageUrl: null })
    expect((await agency.sendWithPin('post', '/promotions', body)).body.code).toBe(
      'image_not_ready',
    )

    await server.runJobs()
    const { body: promotion } = await agency.sendWithPin('post', '/promotions', body)
    expect(promotion.aiGenerated).toBe(true)
    expect(await sharp(await downloadImage(promotion.imageUrl)).metadata()).toMatchObject({
      width: 1200,
      height: 400,
    })
  })

  it('fails if the model fails', async () => {
    const agency = await createTestAgency(server)
    const { body: image } = await agency.post('/promotions/banner', { title: '[fail]' })
    await server.runJobs()
    expect((await agency.get(`/promotions/images/${image.id}`)).body.status).toBe('failed')
  })

  it('fails if no worker finishes it within 5 minutes', async () => {
    const agency = await createTestAgency(server)
    const { body: image } = await agency.post('/promotions/banner', { title: 'Audition' })
    server.clock.advance(5 * 60_000 + 1)
    expect((await agency.get(`/promotions/images/${image.id}`)).body.status).toBe('failed')
  })

  it('is not started after it has been reported as failed', async () => {
    const agency = await createTestAgency(server)
    const { body: image } = await agency.post('/promotions/banner', { title: 'Audition' })
    server.clock.advance(5 * 60_000 + 1)
    await server.runJobs()
    expect((await agency.get(`/promotions/images/${image.id}`)).body.status).toBe('failed')
  })

  it('is limited per agency', async () => {
    const agency = await createTestAgency(server)
    const body = { title: 'Audition' }
    for (let count = 0; count < GENERATION_LIMIT.maxCount; count++) {
      await agency.post('/promotions/banner', body).expect(200)
    }
    await agency.post('/promotions/banner', body).expect(429)
    await (await createTestAgency(server)).post('/promotions/banner', body).expect(200)
  })

  it('uses at most two queues, so that other jobs keep their slots', async () => {
    const agency = await createTestAgency(server)
    for (let count = 0; count < 6; count++) {
      await agency.post('/promotions/banner', { title: '[fail]' }).expect(200)
    }
    const { rows } = await server.context.pool.query(
      "select distinct queue_name from graphile_worker.jobs where task_identifier = 'generate_banner'",
    )
    expect(rows.length).toBeLessThanOrEqual(2)
    expect(rows).not.toContainEqual({ queue_name: null })
  })

  it('is 503 without an image model', async () => {
    const { config } = server.context
    const model = config.AI_IMAGE_MODEL
    config.AI_IMAGE_MODEL = undefined
    onTestFinished(() => void (config.AI_IMAGE_MODEL = model))
    const agency = await createTestAgency(server)
    const response = await agency.post('/promotions/banner', { title: 'Audition' })
    expect([response.status, response.body.code]).toEqual([503, 'ai_not_configured'])
  })
})
