export type ImageService = object

export const deviceImageService: ImageService = {}
