import { Router } from 'express'

export function createImagesRouter(): Router {
  return Router()
}
