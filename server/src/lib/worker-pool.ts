import { once } from 'node:events'
import { extname } from 'node:path'
import { Worker } from 'node:worker_threads'

export type WorkerPoolOptions = {
  url: URL
  maxWorkerCount: number
  maxQueuedCount: number
  maxHeapMegabytes: number
  timeoutMs: number
  /** Creates the rejection for a task that exceeds a limit. */
  createError: (cause: 'queueFull' | 'timeout' | 'outOfMemory') => Error
}

/** An idle worker keeps its heap, so one that ran for longer than this is replaced. */
const MAX_REUSE_DURATION_MS = 3_000

/** Above the default, because tasks create millions of short-lived objects. */
const YOUNG_GENERATION_MEGABYTES = 96

/** Returns the URL of the module `worker` beside `moduleUrl`, compiled or not. */
export function getWorkerUrl(moduleUrl: string): URL {
  return new URL(`worker${extname(moduleUrl)}`, moduleUrl)
}

/** Runs CPU-heavy tasks in worker threads that answer each message with one message. */
export class WorkerPool<Task, Result> {
  private readonly idleWorkers = new Set<Worker>()
  private readonly queue: (() => void)[] = []
  private activeCount = 0

  constructor(private readonly options: WorkerPoolOptions) {}

  async runTask(task: Task): Promise<Result> {
    await this.acquireSlot()
    try {
      return await this.runInWorker(task)
    } finally {
      this.releaseSlot()
    }
  }

  /** Starts an idle worker, so that the next task does not wait for its modules to load. */
  startWorker(): void {
    this.addIdleWorker(this.createWorker())
  }

  private async acquireSlot(): Promise<void> {
    if (this.activeCount < this.options.maxWorkerCount) {
      this.activeCount += 1
    } else if (this.queue.length < this.options.maxQueuedCount) {
      await new Promise<void>((resolve) => this.queue.push(resolve))
    } else {
      throw this.options.createError('queueFull')
    }
  }

  private releaseSlot(): void {
    const startNext = this.queue.shift()
    if (startNext) startNext()
    else this.activeCount -= 1
  }

  private createWorker(): Worker {
    const resourceLimits = {
      maxOldGenerationSizeMb: this.options.maxHeapMegabytes,
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES,
    }
    const worker = new Worker(this.options.url, { resourceLimits })
    // Without a listener, an error in an idle worker would end the process.
    return worker.on('error', () => this.idleWorkers.delete(worker))
  }

  private addIdleWorker(worker: Worker): void {
    worker.unref()
    this.idleWorkers.add(worker)
  }

  private async runInWorker(task: Task): Promise<Result> {
    const [worker = this.createWorker()] = this.idleWorkers
    this.idleWorkers.delete(worker)
    const signal = AbortSignal.timeout(this.options.timeoutMs)
    const startTime = performance.now()
    try {
      worker.ref()
      worker.postMessage(task)
      const [result] = await once(worker, 'message', { signal })
      if (performance.now() - startTime <= MAX_REUSE_DURATION_MS) {
        this.addIdleWorker(worker)
      } else {
        void worker.terminate()
        this.startWorker()
      }
      return result
    } catch (error) {
      await worker.terminate()
      if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
        throw this.options.createError('outOfMemory')
      }
      throw signal.aborted ? this.options.createError('timeout') : error
    }
  }
}
