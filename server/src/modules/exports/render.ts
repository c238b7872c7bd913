import { ApiError } from '../../http/errors.js'
import { getWorkerUrl, WorkerPool } from '../../lib/worker-pool.js'
import type { RenderTask } from './worker.js'

const pool = new WorkerPool<RenderTask, Uint8Array>({
  url: getWorkerUrl(import.meta.url),
  maxWorkerCount: 2,
  maxQueuedCount: 16,
  maxHeapMegabytes: 768,
  timeoutMs: 60_000,
  createError: (cause) =>
    new ApiError(503, 'export_unavailable', `The export could not be written (${cause}).`),
})

/** Writes a PDF or a workbook in a worker thread. */
export async function renderFile(task: RenderTask): Promise<Buffer> {
  const { buffer, byteOffset, byteLength } = await pool.runTask(task)
  return Buffer.from(buffer, byteOffset, byteLength)
}
