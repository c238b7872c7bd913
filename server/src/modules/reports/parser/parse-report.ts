import { ApiError } from '../../../http/errors.js'
import { getWorkerUrl, WorkerPool } from '../../../lib/worker-pool.js'
import { fileErrors } from './file-errors.js'
import { WORKER_LIMITS } from './limits.js'
import type { ParsedReport, ParseRequest } from './types.js'
import type { WorkerResponse } from './worker.js'

type ReportParser = (request: ParseRequest) => Promise<ParsedReport>

export function createReportParser(limits: typeof WORKER_LIMITS): ReportParser {
  const errorFactories = {
    queueFull: () => new ApiError(503, 'report_parser_busy', 'Too many files are being read.'),
    timeout: () => fileErrors.timeout(limits.timeoutMs / 1_000),
    outOfMemory: () => fileErrors.outOfMemory(limits.maxHeapMegabytes),
  }
  const pool = new WorkerPool<ParseRequest, string>({
    ...limits,
    url: getWorkerUrl(import.meta.url),
    createError: (cause) => errorFactories[cause](),
  })
  return async (request) => {
    const response = JSON.parse(await pool.runTask(request)) as WorkerResponse
    if ('report' in response) return response.report
    const { status, code, message, details } = response.error
    throw new ApiError(status, code, message, details)
  }
}

/** Parses a CSV or XLSX report in a worker thread. Rejects with an `ApiError` if it is refused. */
export const parseReport = createReportParser(WORKER_LIMITS)
