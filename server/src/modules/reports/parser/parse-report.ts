import {
  MAX_QUEUED_PARSE_COUNT,
  MAX_WORKER_COUNT,
  MAX_WORKER_HEAP_MEGABYTES,
  PARSE_TIMEOUT_MS,
} from './limits.js'
import { ParserPool } from './parser-pool.js'
import type { ParsedReport, ParseRequest } from './types.js'

const pool = new ParserPool({
  maxWorkerCount: MAX_WORKER_COUNT,
  maxQueuedCount: MAX_QUEUED_PARSE_COUNT,
  maxHeapMegabytes: MAX_WORKER_HEAP_MEGABYTES,
  timeoutMs: PARSE_TIMEOUT_MS,
})

/** Parses a CSV or XLSX report in a worker thread. Rejects with an `ApiError` if it is refused. */
export function parseReport(request: ParseRequest): Promise<ParsedReport> {
  return pool.parseReport(request)
}
