import type { Context } from '../../src/context.js'
import { saveWebsiteSettings } from '../../src/modules/website/settings.js'
import { applications } from '../../src/modules/website/tables.js'
import { rewindClock, type DemoAgency } from './agency.js'
import { createDemoPerson } from './people.js'

const INTRODUCTION =
  'We are a Bandung agency for singers, gamers and storytellers. You get a coach, a weekly schedule that fits your life, and a studio when you need one.'

const MESSAGES = [
  'I sing pop and dangdut, and go live four evenings a week.',
  '',
  'Saya main Mobile Legends tiap malam, penonton rata-rata 300 orang.',
  'Baru mulai live dua bulan, ingin belajar lebih serius.',
  '',
  'I cook Sundanese food on weekends and would like to stream full time.',
]

export async function seedWebsite(context: Context, { id: agencyId }: DemoAgency): Promise<void> {
  await saveWebsiteSettings(context, agencyId, {
    introduction: INTRODUCTION,
    showsBonusLevels: true,
    showsEvents: true,
  })
  const rows = MESSAGES.map((message, index) => {
    const { displayName, handle } = createDemoPerson(400 + index * 5)
    return {
      agencyId,
      name: displayName,
      handle,
      // No Indonesian mobile number starts with 800, so a demo contact reaches nobody.
      phone: `+6280000000${100 + index}`,
      message,
      isReferred: index % 3 !== 1,
      createdAt: rewindClock(context, 0.2 + index * 1.7).clock.now(),
    }
  })
  await context.db.insert(applications).values(rows)
}
