import { parentPort } from 'node:worker_threads'
import { ApiError } from '../../../http/errors.js'
import { parseFile } from './parse-file.js'
import type { ParsedReport, ParseRequest } from './types.js'

export type WorkerResponse =
  { report: ParsedReport } | { error: Pick<ApiError, 'status' | 'code' | 'message' | 'details'> }

async function handleRequest(request: ParseRequest): Promise<WorkerResponse> {
  // A Buffer arrives as a plain Uint8Array.
  const { buffer, byteOffset, byteLength } = request.content
  const content = Buffer.from(buffer, byteOffset, byteLength)
  try {
    return { report: await parseFile({ ...request, content }) }
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    const { status, code, message, details } = error
    return { error: { status, code, message, details } }
  }
}

// An unexpected exception ends the worker and reaches the pool as an `error` event.
parentPort?.on('message', async (request: ParseRequest) => {
  // The main thread decodes JSON faster than a structured clone of the same rows.
  parentPort?.postMessage(JSON.stringify(await handleRequest(request)))
})
