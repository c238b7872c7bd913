import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import type { ServerProcess } from './server-process.js'

// These functions need Linux.

function readStatusKilobytes(server: ServerProcess, field: 'VmHWM' | 'VmData'): number {
  const status = readFileSync(`/proc/${server.pid}/status`, 'utf8')
  return Number(new RegExp(`${field}:\\s+(\\d+)`).exec(status)?.[1])
}

/** Returns the process's highest resident memory so far, worker threads included. */
export function readPeakMegabytes(server: ServerProcess): number {
  return Math.round(readStatusKilobytes(server, 'VmHWM') / 1024)
}

/**
 * Makes the kernel refuse the process more than `megabytes` of further writable memory: heaps,
 * buffers and native allocations. The cap is relative because argon2 reserves 1 GB that it never uses.
 */
export function capMemoryGrowth(server: ServerProcess, megabytes: number): void {
  const maxBytes = (readStatusKilobytes(server, 'VmData') + megabytes * 1024) * 1024
  execFileSync('prlimit', [`--pid=${server.pid}`, `--data=${maxBytes}`])
}
