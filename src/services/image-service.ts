import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { ApiError } from '@/api/errors'
import type { UploadFile } from './upload-file'

export const BANNER_SIZE = { width: 1200, height: 400 }
export const BANNER_ASPECT_RATIO = BANNER_SIZE.width / BANNER_SIZE.height

const MAX_BANNER_BYTES = 1_000_000
const JPEG_QUALITIES = [0.92, 0.7, 0.4]

export type ImageService = {
  /** Returns a centre-cropped JPEG of `BANNER_SIZE` under 1 MB, or `null` if the owner cancels. */
  pickBanner: () => Promise<UploadFile | null>
}

type ReadFile = (uri: string) => Promise<UploadFile>

async function cropToBanner(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri)
  // The rendered size has the EXIF orientation applied, as the crop does.
  const { width, height } = await context.renderAsync()
  if (width < BANNER_SIZE.width || height < BANNER_SIZE.height) {
    throw new ApiError(422, 'image_too_small', `The image is ${width}x${height}`, { width, height })
  }
  const cropHeight = Math.min(height, Math.floor(width / BANNER_ASPECT_RATIO))
  const cropWidth = cropHeight * BANNER_ASPECT_RATIO
  const originX = Math.floor((width - cropWidth) / 2)
  const originY = Math.floor((height - cropHeight) / 2)
  return context
    .crop({ originX, originY, width: cropWidth, height: cropHeight })
    .resize(BANNER_SIZE)
    .renderAsync()
}

async function compressBanner(image: ImageRef, readFile: ReadFile): Promise<UploadFile> {
  for (const compress of JPEG_QUALITIES) {
    const file = await readFile((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri)
    if ((file.sizeBytes ?? 0) < MAX_BANNER_BYTES) return file
  }
  throw new ApiError(413, 'file_too_large', 'The compressed image exceeds 1 MB', {
    maxMegabytes: 1,
  })
}

export function createImageService(readFile: ReadFile): ImageService {
  return {
    async pickBanner() {
      // The system's editor is left off, since iOS only crops to a square.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' })
      return assets?.[0] ? compressBanner(await cropToBanner(assets[0].uri), readFile) : null
    },
  }
}

export const deviceImageService = createImageService(async (uri) => {
  const { name, size } = new File(uri)
  return { name, sizeBytes: size, source: { uri, name, type: 'image/jpeg' } }
})
