import { randomUUID } from 'node:crypto'
import type { Context } from '../../src/context.js'
import { inviteProspect } from '../../src/modules/talent/invites.js'
import { saveProspect } from '../../src/modules/talent/prospects.js'
import { PROSPECT_CATEGORIES } from '../../src/modules/talent/tables.js'
import { rewindClock, type DemoAgency } from './agency.js'
import { createDemoPerson } from './people.js'
import { createRandom } from './random.js'

const PROSPECT_COUNT = 72
const INVITED_INDEXES = [2, 9, 14, 21]
const CITIES = ['Jakarta', 'Bandung', 'Surabaya', 'Yogyakarta', 'Medan', 'Makassar', 'Denpasar']

export async function seedTalent(context: Context, agency: DemoAgency): Promise<void> {
  const random = createRandom(4)
  for (let index = 0; index < PROSPECT_COUNT; index++) {
    const id = randomUUID()
    const { handle } = createDemoPerson(1000 + index * 7)
    const phone = `08${random.pickItem([12, 13, 21, 57])}${random.nextInteger(1e7, 1e8 - 1)}`
    await saveProspect(rewindClock(context, index), id, {
      handle,
      contact: index % 4 === 3 ? `${handle}@example.com` : phone,
      category: random.pickItem(PROSPECT_CATEGORIES),
      followerCount: Math.round(10 ** (random.nextInteger(27, 61) / 10)),
      city: random.pickItem(CITIES),
    })
    if (INVITED_INDEXES.includes(index)) {
      await inviteProspect(rewindClock(context, index / 2), agency.id, id)
    }
  }
}
