import type { Context } from '../../context.js'
import { formatRupiah } from '../../lib/money.js'
import { createNotification } from '../notifications/create.js'
import type { NotificationTexts } from '../notifications/tables.js'
import type { Topup } from './store.js'

function createTexts(expectedIdr: bigint, paidIdr: bigint): NotificationTexts {
  const expected = formatRupiah(expectedIdr)
  const paid = formatRupiah(paidIdr)
  if (paidIdr === expectedIdr) {
    return {
      en: { title: 'Top-up received', body: `${paid} was added to your balance.` },
      id: { title: 'Isi saldo berhasil', body: `${paid} sudah masuk ke saldo Anda.` },
    }
  }
  return {
    en: {
      title: "Top-up amount doesn't match",
      body: `The platform received ${paid} instead of ${expected}. Nothing was added to your balance.`,
    },
    id: {
      title: 'Nominal isi saldo tidak sesuai',
      body: `Platform menerima ${paid}, bukan ${expected}. Saldo Anda belum bertambah.`,
    },
  }
}

export async function notifyTopupPayment(
  context: Context,
  topup: Topup,
  paidAmountIdr: bigint,
): Promise<void> {
  await createNotification(context, {
    agencyId: topup.agencyId,
    kind: 'platform',
    texts: createTexts(topup.amountIdr, paidAmountIdr),
    targetRoute: `/transactions/${topup.id}`,
    deduplicationKey: `topup:${topup.id}:${paidAmountIdr}`,
  })
}
