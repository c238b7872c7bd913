import type { Clock } from '../src/lib/clock.js'

export type AdjustableClock = Clock & {
  /** Stops the clock at `instant`, or returns to the system time for `null`. */
  set: (instant: Date | string | null) => void
  advance: (milliseconds: number) => void
}

export function createAdjustableClock(): AdjustableClock {
  let fixedTime: number | null = null
  return {
    now: () => new Date(fixedTime ?? Date.now()),
    set(instant) {
      fixedTime = instant === null ? null : new Date(instant).getTime()
    },
    advance(milliseconds) {
      fixedTime = (fixedTime ?? Date.now()) + milliseconds
    },
  }
}
