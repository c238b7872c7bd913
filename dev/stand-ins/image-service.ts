import type { ImageService } from '@/services/image-service'

export const previewImageService: ImageService = {}
