import type { Context } from '../../context.js'
import { formatRupiah } from '../../lib/money.js'
import { createNotification } from '../notifications/create.js'
import type { NotificationTexts } from '../notifications/tables.js'
import type { NamedWithdrawal } from './queries.js'

function notifyOwner(
  context: Context,
  { id, agencyId }: NamedWithdrawal,
  texts: NotificationTexts,
): Promise<void> {
  const targetRoute = `/withdrawals/${id}`
  return createNotification(context, { agencyId, kind: 'withdrawal', targetRoute, texts })
}

export function notifyOfRequest(context: Context, withdrawal: NamedWithdrawal): Promise<void> {
  const { displayName } = withdrawal
  const amount = formatRupiah(withdrawal.amountIdr)
  return notifyOwner(context, withdrawal, {
    en: { title: 'New withdrawal request', body: `${displayName} asks to withdraw ${amount}.` },
    id: { title: 'Permintaan penarikan baru', body: `${displayName} ingin menarik ${amount}.` },
  })
}

export function notifyOfFailure(context: Context, withdrawal: NamedWithdrawal): Promise<void> {
  const { displayName } = withdrawal
  const amount = formatRupiah(withdrawal.amountIdr)
  return notifyOwner(context, withdrawal, {
    en: {
      title: 'Transfer failed',
      body: `${amount} did not reach ${displayName}. It is back in your balance.`,
    },
    id: {
      title: 'Transfer gagal',
      body: `${amount} tidak sampai ke ${displayName}. Dana sudah kembali ke saldo Anda.`,
    },
  })
}
