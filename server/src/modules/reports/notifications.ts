import type { Context } from '../../context.js'
import { formatMonthName, formatNumber } from '../../lib/format.js'
import { formatRupiah } from '../../lib/money.js'
import type { Month } from '../../lib/months.js'
import { createNotification } from '../notifications/create.js'

export function notifyReportMissing(
  context: Context,
  agencyId: string,
  month: Month,
): Promise<void> {
  return createNotification(context, {
    agencyId,
    kind: 'report',
    targetRoute: '/import',
    deduplicationKey: `missing_report:${month}`,
    texts: {
      en: {
        title: "Import last month's report.",
        body: `Creators can't withdraw their ${formatMonthName(month, 'en')} earnings until you do.`,
      },
      id: {
        title: 'Impor laporan bulan lalu.',
        body: `Kreator belum bisa menarik penghasilan ${formatMonthName(month, 'id')} sebelum laporannya diimpor.`,
      },
    },
  })
}

export function notifyReportImported(
  context: Context,
  agencyId: string,
  month: Month,
  { creatorCount, netIdr }: { creatorCount: number; netIdr: bigint },
): Promise<void> {
  const count = formatNumber(creatorCount)
  return createNotification(context, {
    agencyId,
    kind: 'report',
    targetRoute: `/recap/${month}`,
    texts: {
      en: {
        title: `${formatMonthName(month, 'en')} is calculated`,
        body: `${formatRupiah(netIdr)} net to ${count} ${creatorCount === 1 ? 'creator' : 'creators'}.`,
      },
      id: {
        title: `Rekap ${formatMonthName(month, 'id')} sudah dihitung`,
        body: `${formatRupiah(netIdr)} bersih untuk ${count} kreator.`,
      },
    },
  })
}
