import type { Context } from '../../context.js'
import { formatRupiah } from '../../lib/money.js'
import { createNotification } from '../notifications/create.js'
import type { NotificationTexts } from '../notifications/tables.js'
import type { Decision } from './schemas.js'
import type { Promotion } from './tables.js'

function createTexts({ title, days, costIdr }: Promotion, decision: Decision): NotificationTexts {
  if (decision.status === 'approved') {
    return {
      en: {
        title: 'Promotion approved',
        body: `“${title}” runs for ${days} ${days === 1 ? 'day' : 'days'}.`,
      },
      id: { title: 'Promosi disetujui', body: `“${title}” tayang selama ${days} hari.` },
    }
  }
  const refund = formatRupiah(costIdr)
  return {
    en: {
      title: 'Promotion rejected',
      body: `${refund} for “${title}” was refunded. ${decision.reason}`,
    },
    id: {
      title: 'Promosi ditolak',
      body: `${refund} untuk “${title}” sudah dikembalikan. ${decision.reason}`,
    },
  }
}

export async function notifyOfDecision(
  context: Context,
  promotion: Promotion,
  decision: Decision,
): Promise<void> {
  await createNotification(context, {
    agencyId: promotion.agencyId,
    kind: 'promotion',
    texts: createTexts(promotion, decision),
    targetRoute: `/promotions/${promotion.id}`,
  })
}
