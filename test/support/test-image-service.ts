import type { ImageService } from '@/services/image-service'

export function createTestImageService(): ImageService {
  return { pickBanner: jest.fn(async () => null) }
}
