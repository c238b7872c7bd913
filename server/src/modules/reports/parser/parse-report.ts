import { ApiError } from '../../../http/errors.js'
import { mapInChunks } from '../../../lib/chunks.js'
import { getWorkerUrl, WorkerPool } from '../../../lib/worker-pool.js'
import { fileErrors } from './file-errors.js'
import { WORKER_LIMITS } from './limits.js'
import type { ParsedReport, ParsedRow, ParseRequest } from './types.js'
import type { WorkerResponse } from './worker.js'

type ReportParser = {
  /** Parses a CSV or XLSX report in a worker thread. Rejects with an `ApiError` if it is refused. */
  parseReport: (request: ParseRequest) => Promise<ParsedReport>
  /** Call it at start-up, so that the first import does not wait for a worker to start. */
  startParserWorker: () => void
}

export function createReportParser(limits: typeof WORKER_LIMITS): ReportParser {
  const errorFactories = {
    queueFull: () => new ApiError(503, 'report_parser_busy', 'Too many files are being read.'),
    timeout: () => fileErrors.timeout(limits.timeoutMs / 1_000),
    outOfMemory: () => fileErrors.outOfMemory(limits.maxHeapMegabytes),
  }
  const pool = new WorkerPool<ParseRequest, WorkerResponse>({
    ...limits,
    url: getWorkerUrl(import.meta.url),
    createError: (cause) => errorFactories[cause](),
  })
  async function parseReport(request: ParseRequest): Promise<ParsedReport> {
    const response = await pool.runTask(request)
    if ('error' in response) {
      const { status, code, message, details } = response.error
      throw new ApiError(status, code, message, details)
    }
    const rows = await mapInChunks(response.rowTexts, (text): ParsedRow => JSON.parse(text))
    return { ...response.layout, rows }
  }
  return { parseReport, startParserWorker: () => pool.startWorker() }
}

export const { parseReport, startParserWorker } = createReportParser(WORKER_LIMITS)
