import { once } from 'node:events'
import { extname } from 'node:path'
import { Worker } from 'node:worker_threads'
import { ApiError } from '../../../http/errors.js'
import { fileErrors } from './file-errors.js'
import type { ParsedReport, ParseRequest } from './types.js'
import type { WorkerResponse } from './worker.js'

export type PoolLimits = {
  maxWorkerCount: number
  maxQueuedCount: number
  maxHeapMegabytes: number
  timeoutMs: number
}

const WORKER_URL = new URL(`./worker${extname(import.meta.url)}`, import.meta.url)
/** An idle worker keeps its heap, so one that read a larger file is not reused. */
const MAX_REUSE_FILE_BYTES = 2 * 2 ** 20

/** Runs each parse in a worker thread, within `limits`. Idle workers are kept for reuse. */
export class ParserPool {
  private readonly idleWorkers: Worker[] = []
  private readonly queue: (() => void)[] = []
  private activeCount = 0

  constructor(private readonly limits: PoolLimits) {}

  async parseReport(request: ParseRequest): Promise<ParsedReport> {
    await this.acquireSlot()
    try {
      const response = await this.runWorker(request)
      if ('report' in response) return response.report
      const { status, code, message, details } = response.error
      throw new ApiError(status, code, message, details)
    } finally {
      this.releaseSlot()
    }
  }

  private async acquireSlot(): Promise<void> {
    if (this.activeCount < this.limits.maxWorkerCount) {
      this.activeCount += 1
    } else if (this.queue.length < this.limits.maxQueuedCount) {
      await new Promise<void>((resolve) => this.queue.push(resolve))
    } else {
      throw new ApiError(503, 'report_parser_busy', 'Too many files are waiting to be read.')
    }
  }

  private releaseSlot(): void {
    const startNext = this.queue.shift()
    if (startNext) startNext()
    else this.activeCount -= 1
  }

  private createWorker(): Worker {
    const resourceLimits = { maxOldGenerationSizeMb: this.limits.maxHeapMegabytes }
    const worker = new Worker(WORKER_URL, { resourceLimits })
    // `runWorker` reports errors. This listener keeps a late one from ending the process.
    return worker.on('error', () => {
      const index = this.idleWorkers.indexOf(worker)
      if (index >= 0) this.idleWorkers.splice(index, 1)
    })
  }

  private addIdleWorker(worker: Worker): void {
    worker.unref()
    this.idleWorkers.push(worker)
  }

  private async runWorker(request: ParseRequest): Promise<WorkerResponse> {
    const worker = this.idleWorkers.pop() ?? this.createWorker()
    const signal = AbortSignal.timeout(this.limits.timeoutMs)
    try {
      worker.ref()
      worker.postMessage(request)
      const [json] = (await once(worker, 'message', { signal })) as [string]
      if (request.content.length <= MAX_REUSE_FILE_BYTES) {
        this.addIdleWorker(worker)
      } else {
        void worker.terminate()
        this.addIdleWorker(this.createWorker())
      }
      return JSON.parse(json) as WorkerResponse
    } catch (error) {
      await worker.terminate()
      if (signal.aborted) throw fileErrors.timeout(this.limits.timeoutMs / 1_000)
      if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error
      throw fileErrors.outOfMemory(this.limits.maxHeapMegabytes)
    }
  }
}
