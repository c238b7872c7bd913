import { setTimeout } from 'node:timers/promises'
import { Router } from 'express'
import type { ImagesResponse } from 'openai/resources/images'
import { z } from 'zod'
import { drawBackground } from './backgrounds.js'
import { createErrorBody } from './error-body.js'

const SLOW_RESPONSE_MS = 20_000

const requestSchema = z.object({
  model: z.string(),
  prompt: z.string().min(1),
  response_format: z.literal('b64_json'),
})

/** Serves the images protocol. A prompt with `[slow]` takes 20 s, and one with `[fail]` is a 500. */
export function createImagesRouter(): Router {
  let imageCount = 0
  return Router().post('/images/generations', async (request, response) => {
    const { data: input, error } = requestSchema.safeParse(request.body)
    if (!input) {
      response.status(400).json(createErrorBody('invalid_request_error', z.prettifyError(error)))
      return
    }
    if (input.prompt.includes('[fail]')) {
      response.status(500).json(createErrorBody('server_error', 'the prompt contains [fail].'))
      return
    }
    if (input.prompt.includes('[slow]')) await setTimeout(SLOW_RESPONSE_MS)
    const background = await drawBackground(imageCount++)
    response.json({
      created: Math.floor(Date.now() / 1000),
      data: [{ b64_json: background.toString('base64') }],
    } satisfies ImagesResponse)
  })
}
