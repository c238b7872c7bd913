import { parentPort } from 'node:worker_threads'
import { ApiError } from '../../../http/errors.js'
import { parseFile } from './parse-file.js'
import type { ParsedReport, ParseRequest } from './types.js'

/** Each row is a JSON text, so that the main thread can decode a few at a time. */
export type WorkerResponse =
  | { layout: Omit<ParsedReport, 'rows'>; rowTexts: string[] }
  | { error: Pick<ApiError, 'status' | 'code' | 'message' | 'details'> }

async function handleRequest(request: ParseRequest): Promise<WorkerResponse> {
  // A Buffer arrives as a plain Uint8Array.
  const { buffer, byteOffset, byteLength } = request.content
  const content = Buffer.from(buffer, byteOffset, byteLength)
  try {
    const { rows, ...layout } = await parseFile({ ...request, content })
    return { layout, rowTexts: rows.map((row) => JSON.stringify(row)) }
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    const { status, code, message, details } = error
    return { error: { status, code, message, details } }
  }
}

// An unexpected exception ends the worker and reaches the pool as an `error` event.
parentPort?.on('message', async (request: ParseRequest) => {
  parentPort?.postMessage(await handleRequest(request))
})
