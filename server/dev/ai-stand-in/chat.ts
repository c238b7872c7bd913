import { Router } from 'express'

export function createChatRouter(): Router {
  return Router()
}
