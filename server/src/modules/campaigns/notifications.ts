import type { Context } from '../../context.js'
import { formatRupiah } from '../../lib/money.js'
import { createNotification } from '../notifications/create.js'
import type { Campaign } from './tables.js'

/** Notifies at most once per campaign and UTC day, however many submissions arrive. */
export function notifyOfSubmission(context: Context, campaign: Campaign): Promise<void> {
  const date = context.clock.now().toISOString().slice(0, 10)
  return createNotification(context, {
    agencyId: campaign.agencyId,
    kind: 'platform',
    texts: {
      en: { title: 'New submissions to review', body: campaign.title },
      id: { title: 'Kiriman baru untuk ditinjau', body: campaign.title },
    },
    targetRoute: `/campaigns/${campaign.id}`,
    deduplicationKey: `submissions:${campaign.id}:${date}`,
  })
}

export function notifyOfClosing(
  context: Context,
  { id, agencyId, title }: Campaign,
  refundIdr: bigint,
): Promise<void> {
  const refund = formatRupiah(refundIdr)
  const hasRefund = refundIdr > 0n
  return createNotification(context, {
    agencyId,
    kind: 'platform',
    texts: {
      en: {
        title: 'Campaign closed',
        body: `${title}: ${hasRefund ? `${refund} is back in your balance` : 'the whole quota was used'}.`,
      },
      id: {
        title: 'Kampanye ditutup',
        body: `${title}: ${hasRefund ? `${refund} kembali ke saldo Anda` : 'seluruh kuota terpakai'}.`,
      },
    },
    targetRoute: `/campaigns/${id}`,
  })
}
