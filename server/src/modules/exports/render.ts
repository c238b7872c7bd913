import { ApiError } from '../../http/errors.js'
import { getWorkerUrl, WorkerPool } from '../../lib/worker-pool.js'
import type { RenderTask } from './worker.js'

function createPool(maxWorkerCount: number): WorkerPool<RenderTask, Uint8Array> {
  return new WorkerPool({
    url: getWorkerUrl(import.meta.url),
    maxWorkerCount,
    maxQueuedCount: 16,
    maxHeapMegabytes: 768,
    timeoutMs: 60_000,
    createError: (cause) =>
      new ApiError(503, 'export_unavailable', `The export could not be written (${cause}).`),
  })
}

// A statement has its own pool, so that it does not queue behind workbooks that take seconds each.
const statementPool = createPool(1)
const workbookPool = createPool(2)

/** Writes a PDF or a workbook in a worker thread. */
export async function renderFile(task: RenderTask): Promise<Buffer> {
  const pool = 'statement' in task ? statementPool : workbookPool
  const { buffer, byteOffset, byteLength } = await pool.runTask(task)
  return Buffer.from(buffer, byteOffset, byteLength)
}
