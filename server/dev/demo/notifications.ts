import { randomUUID } from 'node:crypto'
import { subDays } from 'date-fns'
import { lt } from 'drizzle-orm'
import type { Context } from '../../src/context.js'
import { publishNews } from '../../src/modules/notifications/news.js'
import { notifications } from '../../src/modules/notifications/tables.js'
import { INBOX_ROUTE } from '../../src/modules/notifications/target-route.js'
import { rewindClock, type DemoAgency } from './agency.js'

const NEWS_ITEMS = [
  {
    daysAgo: 0.3,
    en: {
      title: 'Payouts now run on weekends',
      body: 'From next week, withdrawals that you approve on Saturday or Sunday reach the creator on the same day.\n\nThis applies to BCA, Mandiri, BRI and BNI accounts, for approvals made before 21:00 WIB. Other banks are still paid on the next working day.\n\nThere is nothing for you to set up.',
    },
    id: {
      title: 'Pencairan kini berjalan di akhir pekan',
      body: 'Mulai minggu depan, penarikan yang Anda setujui pada Sabtu atau Minggu sampai ke kreator pada hari yang sama.\n\nIni berlaku untuk rekening BCA, Mandiri, BRI, dan BNI, untuk persetujuan sebelum pukul 21.00 WIB. Bank lain tetap dibayar pada hari kerja berikutnya.\n\nTidak ada yang perlu Anda atur.',
    },
  },
  {
    daysAgo: 9,
    en: {
      title: 'Updated community guidelines',
      body: 'Replaying a recording as a live stream now counts as a violation. Please remind your creators.',
    },
    id: {
      title: 'Pedoman komunitas diperbarui',
      body: 'Memutar rekaman sebagai siaran langsung kini dihitung sebagai pelanggaran. Mohon ingatkan kreator Anda.',
    },
  },
]

/** Runs last, so that it also marks the other seeders' older notifications as read. */
export async function seedNotifications(context: Context, agency: DemoAgency): Promise<void> {
  for (const { daysAgo, ...texts } of NEWS_ITEMS) {
    const news = { agencyId: agency.id, texts, targetRoute: INBOX_ROUTE }
    await publishNews(rewindClock(context, daysAgo), randomUUID(), news)
  }
  const now = context.clock.now()
  await context.db
    .update(notifications)
    .set({ readAt: now })
    .where(lt(notifications.createdAt, subDays(now, 1)))
}
