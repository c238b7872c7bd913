import { createImageService } from '@/services/image-service'

/** The picker and the manipulator run in a browser; only the file system does not. */
export const previewImageService = createImageService(async (uri) => {
  const blob = await (await fetch(uri)).blob()
  return { name: 'banner.jpg', sizeBytes: blob.size, source: blob }
})
