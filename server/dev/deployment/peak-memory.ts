import { readFileSync } from 'node:fs'
import type { ServerProcess } from './server-process.js'

/** Returns the process's highest resident memory so far, worker threads included. Linux only. */
export function readPeakMegabytes(server: ServerProcess): number {
  const kilobytes = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))?.[1]
  return Math.round(Number(kilobytes) / 1024)
}
