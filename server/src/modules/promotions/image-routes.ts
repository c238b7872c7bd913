import { z } from 'zod'
import { defineOwnerRoute } from '../../http/define-route.js'
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js'
import { idParams } from '../../http/schemas.js'
import { getUploadedFile } from '../../http/upload.js'
import { startBannerGeneration } from './banner-generation.js'
import { MAX_UPLOAD_BYTES, normalizeUpload } from './image-processing.js'
import { createBannerImage, getBannerImage } from './images.js'
import { bannerImageOutput, titleInput } from './schemas.js'

const UPLOAD_LIMIT: RateLimit = { name: 'banner-upload', maxCount: 60, windowSeconds: 3600 }

const postImage = defineOwnerRoute({
  method: 'post',
  path: '/promotions/images',
  summary: 'Upload a banner image of at least 1200x400 pixels and under 1 MB',
  upload: { maxBytes: MAX_UPLOAD_BYTES },
  response: bannerImageOutput,
  async handle(context, { session, request }) {
    await consumeRateLimit(context, UPLOAD_LIMIT, session.agencyId)
    const content = await normalizeUpload(getUploadedFile(request).content)
    return createBannerImage(context, session.agencyId, { content })
  },
})

const postBanner = defineOwnerRoute({
  method: 'post',
  path: '/promotions/banner',
  summary: 'Start generating a banner image from a title',
  body: z.object({ title: titleInput }),
  response: bannerImageOutput,
  handle: (context, { session, body }) =>
    startBannerGeneration(context, session.agencyId, body.title),
})

const getImage = defineOwnerRoute({
  method: 'get',
  path: '/promotions/images/{id}',
  summary: "Get a banner image's status, and its address once it is ready",
  params: idParams,
  response: bannerImageOutput,
  handle: (context, { session, params }) => getBannerImage(context, session.agencyId, params.id),
})

export const imageRoutes = [postImage, postBanner, getImage]
