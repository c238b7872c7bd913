import { randomUUID } from 'node:crypto'
import { addDays, startOfHour } from 'date-fns'
import type { Context } from '../../src/context.js'
import { recordActivities } from '../../src/modules/events/activity.js'
import { announceEventResultsJob } from '../../src/modules/events/results.js'
import { createEvent } from '../../src/modules/events/scheduling.js'
import { rewindClock, type DemoAgency } from './agency.js'
import { createRandom } from './random.js'

const PARTICIPANT_COUNT = 80

/** `startDay` and `endDay` count from today. */
const EVENTS = [
  {
    name: 'Rookie Cup',
    metric: 'diamonds',
    startDay: -48,
    endDay: -41,
    prizes: ['Rp 1.500.000', 'Rp 750.000', 'Phone tripod'],
  },
  {
    name: 'Night Owl League',
    metric: 'hours',
    startDay: -16,
    endDay: -2,
    prizes: ['Rp 3.000.000', 'Rp 1.000.000', 'Studio microphone', 'Rp 250.000', 'Rp 250.000'],
  },
  {
    name: 'Diamond Sprint',
    metric: 'diamonds',
    startDay: -6,
    endDay: 4,
    prizes: ['Rp 5.000.000', 'Rp 2.000.000', 'Ring light'],
  },
  {
    name: 'Live Marathon',
    metric: 'hours',
    startDay: -4,
    endDay: 17,
    prizes: ['Weekend in Bali', 'Rp 1.500.000', 'Rp 500.000'],
  },
  {
    name: 'Payday Battle',
    metric: 'diamonds',
    startDay: 12,
    endDay: 15,
    prizes: ['Rp 4.000.000', 'Rp 1.500.000', 'Wireless earphones'],
  },
] as const

const ACTIVITY_DAYS_AGO = [46, 43, 14, 11, 8, 5, 3, 1]

export async function seedEvents(context: Context, agency: DemoAgency): Promise<void> {
  const random = createRandom(5)
  const today = startOfHour(context.clock.now())
  for (const { startDay, endDay, prizes, ...fields } of EVENTS) {
    await createEvent(rewindClock(context, 60), agency.id, {
      ...fields,
      startAt: addDays(today, startDay),
      endAt: addDays(today, endDay),
      prizes: prizes.map((prize, index) => ({ rank: index + 1, prize })),
    })
  }
  for (const daysAgo of ACTIVITY_DAYS_AGO) {
    const pastContext = rewindClock(context, daysAgo)
    const activities = agency.creators.slice(0, PARTICIPANT_COUNT).map((creator, index) => ({
      id: randomUUID(),
      creatorId: creator.id,
      occurredAt: pastContext.clock.now(),
      diamonds: Math.round(random.nextInteger(130_000, 220_000) / (index + 4)),
      liveMinutes: random.nextInteger(60, 620 - index * 5),
    }))
    await recordActivities(pastContext, activities)
  }
  for (const { endDay } of EVENTS.filter((event) => event.endDay < 0)) {
    await announceEventResultsJob.run(rewindClock(context, -endDay))
  }
}
