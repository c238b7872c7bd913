import { randomUUID } from 'node:crypto'
import type { TestAgency } from '../support/test-agency.js'
import { TEST_TIME } from '../support/test-server.js'

export const MINUTE_MS = 60_000

export function getTimeAtMinute(minute: number): string {
  return new Date(Date.parse(TEST_TIME) + minute * MINUTE_MS).toISOString()
}

/** A diamond event that runs for the first hour of a test. */
export const EVENT = {
  name: 'January Sprint',
  metric: 'diamonds',
  startAt: getTimeAtMinute(0),
  endAt: getTimeAtMinute(60),
  prizes: [{ rank: 1, prize: 'Ring light' }],
}

export async function createTestEvent(agency: TestAgency, fields: object = {}): Promise<string> {
  return (await agency.post('/events', { ...EVENT, ...fields }).expect(200)).body.id
}

export function createActivity(creatorId: string, diamonds: number, minute = 0): object {
  return { id: randomUUID(), creatorId, diamonds, occurredAt: getTimeAtMinute(minute) }
}
