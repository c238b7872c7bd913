import { randomInt, randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { and, eq, inArray } from 'drizzle-orm'
import { z } from 'zod'
import { creators } from '../../../src/modules/creators/tables.js'
import { createStatusCondition } from '../../../src/modules/events/status.js'
import { events } from '../../../src/modules/events/tables.js'
import type { Panel, Simulator } from '../panel.js'

const MAX_CREATOR_COUNT = 200

const createCountSchema = (max: number): z.ZodType<number> =>
  z.coerce.number().int().min(1).max(max)

async function listCompetingCreatorIds({ context }: Simulator): Promise<string[]> {
  const agencyIds = context.db
    .select({ id: events.agencyId })
    .from(events)
    .where(createStatusCondition('running', context.clock.now()))
  const rows = await context.db
    .select({ id: creators.id })
    .from(creators)
    .where(and(inArray(creators.agencyId, agencyIds), eq(creators.status, 'active')))
    .orderBy(creators.joinedAt)
    .limit(MAX_CREATOR_COUNT)
  if (rows.length === 0) throw new Error('No agency with creators has a running event.')
  return rows.map((row) => row.id)
}

/** Favours the first of `creatorIds`, so that the top of a leaderboard changes often. */
async function postActivities(
  simulator: Simulator,
  creatorIds: string[],
  count: number,
): Promise<void> {
  const activities = Array.from({ length: count }, () => ({
    id: randomUUID(),
    creatorId: creatorIds[Math.floor(Math.random() ** 3 * creatorIds.length)],
    occurredAt: simulator.clock.now(),
    diamonds: randomInt(50, 5000),
    liveMinutes: randomInt(1, 20),
  }))
  await simulator.callPlatformApi('POST', '/live-activities', { activities })
}

async function streamActivities(
  simulator: Simulator,
  creatorIds: string[],
  rate: number,
  seconds: number,
): Promise<void> {
  for (let second = 0; second < seconds; second++) {
    await postActivities(simulator, creatorIds, rate)
    await sleep(1000, undefined, { ref: false })
  }
}

export const eventsPanel: Panel = {
  title: 'Events',
  actions: [
    {
      id: 'send-activity',
      label: 'Send a burst of live activity',
      fields: [{ name: 'count', label: 'Activities', defaultValue: '50' }],
      async run(simulator, values) {
        const count = createCountSchema(1000).parse(values.count)
        await postActivities(simulator, await listCompetingCreatorIds(simulator), count)
        return `Sent ${count} activities to the running events.`
      },
    },
    {
      id: 'stream-activity',
      label: 'Stream live activity',
      fields: [
        { name: 'rate', label: 'Activities a second', defaultValue: '5' },
        { name: 'seconds', label: 'Seconds', defaultValue: '60' },
      ],
      async run(simulator, values) {
        const rate = createCountSchema(1000).parse(values.rate)
        const seconds = createCountSchema(3600).parse(values.seconds)
        const creatorIds = await listCompetingCreatorIds(simulator)
        streamActivities(simulator, creatorIds, rate, seconds).catch((error: unknown) =>
          simulator.context.logger.warn({ err: error }, 'The activity stream stopped'),
        )
        return `Sending ${rate} activities a second for ${seconds} seconds.`
      },
    },
  ],
}
