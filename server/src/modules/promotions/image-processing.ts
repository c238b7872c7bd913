import sharp, { type Sharp } from 'sharp'
import { ApiError } from '../../http/errors.js'

export const BANNER_SIZE = { width: 1200, height: 400 }
export const MAX_UPLOAD_BYTES = 2 ** 20

const MAX_MEGAPIXELS = 25
/** JPEG, PNG and WebP. The bytes of any other format never reach a decoder. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/

function refuseUnreadableImage(): never {
  throw new ApiError(422, 'image_unreadable', 'Expected a complete JPEG, PNG or WebP image.')
}

/** Reads only the header, so that an image with too many pixels is refused without decoding it. */
async function readImageSize(content: Buffer): Promise<{ width: number; height: number }> {
  if (!SIGNATURE_PATTERN.test(content.subarray(0, 12).toString('hex'))) refuseUnreadableImage()
  const metadata = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadableImage)
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1e6) {
    const message = `The image exceeds ${MAX_MEGAPIXELS} megapixels.`
    throw new ApiError(422, 'image_too_many_pixels', message, { maxMegapixels: MAX_MEGAPIXELS })
  }
  return metadata.autoOrient
}

function cropToBanner(content: Buffer): Sharp {
  return sharp(content, { autoOrient: true }).resize(BANNER_SIZE).flatten({ background: 'white' })
}

export function encodeBanner(image: Sharp): Promise<Buffer> {
  return image.jpeg({ quality: 88, chromaSubsampling: '4:4:4' }).toBuffer()
}

/** Checks an upload and re-encodes it, which drops its metadata and any appended bytes. */
export async function normalizeUpload(content: Buffer): Promise<Buffer> {
  const { width, height } = await readImageSize(content)
  if (width < BANNER_SIZE.width || height < BANNER_SIZE.height) {
    const message = `The image is ${width}x${height}; the minimum is ${BANNER_SIZE.width}x${BANNER_SIZE.height}.`
    throw new ApiError(422, 'image_too_small', message, { width, height })
  }
  return encodeBanner(cropToBanner(content)).catch(refuseUnreadableImage)
}

/** Returns the model's image, of any size, as a PNG of the banner's size. */
export async function normalizeBackground(content: Buffer): Promise<Buffer> {
  await readImageSize(content)
  return cropToBanner(content).png({ compressionLevel: 1 }).toBuffer()
}
