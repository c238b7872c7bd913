import OpenAI from 'openai'
import type { Config } from '../config.js'
import { ApiError } from '../http/errors.js'

const AI_TIMEOUT_MS = 120_000

export type AiPurpose = 'chat' | 'image'

function getModelName(config: Config, purpose: AiPurpose): string | undefined {
  return purpose === 'chat' ? config.AI_CHAT_MODEL : config.AI_IMAGE_MODEL
}

export function isAiConfigured(config: Config, purpose: AiPurpose): boolean {
  return config.AI_BASE_URL !== undefined && getModelName(config, purpose) !== undefined
}

/** Returns a client for the OpenAI-compatible endpoint, or refuses with 503 if none is set. */
export function createAiClient(
  config: Config,
  purpose: AiPurpose,
): { client: OpenAI; model: string } {
  const model = getModelName(config, purpose)
  if (!config.AI_BASE_URL || !model) {
    const message = `No ${purpose} model is configured on this server.`
    throw new ApiError(503, 'ai_not_configured', message)
  }
  // The client requires a key, and would read OPENAI_* variables for every option left unset.
  const client = new OpenAI({
    baseURL: config.AI_BASE_URL,
    apiKey: config.AI_API_KEY ?? 'none',
    organization: null,
    project: null,
    timeout: AI_TIMEOUT_MS,
    maxRetries: 0,
  })
  return { client, model }
}
