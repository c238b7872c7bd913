import sharp, { type Sharp } from 'sharp'
import type { Test } from 'supertest'
import type { TestAgency } from '../support/test-agency.js'

export function createImage(width: number, height: number, background = 'navy'): Sharp {
  return sharp({ create: { width, height, background, channels: 3 } })
}

export function uploadImage(agency: TestAgency, content: Buffer): Test {
  return agency.post('/promotions/images').attach('file', content, 'banner.jpg')
}

/** Uploads an image and returns the body of a promotion of 7 days that uses it. */
export async function createPromotionBody(agency: TestAgency, fields: object = {}) {
  const { body: image } = await uploadImage(
    agency,
    await createImage(1200, 400).jpeg().toBuffer(),
  ).expect(200)
  return {
    title: 'Open audition',
    targetUrl: 'https://example.com/audition',
    days: 7,
    costIdr: 700_000,
    imageId: image.id as string,
    ...fields,
  }
}
