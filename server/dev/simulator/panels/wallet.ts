import { randomUUID } from 'node:crypto'
import { desc, eq } from 'drizzle-orm'
import { requireRow } from '../../../src/http/errors.js'
import { formatRupiah } from '../../../src/lib/money.js'
import { transactions } from '../../../src/modules/wallet/tables.js'
import { DEMO_AGENCY_ID } from '../../demo/agency.js'
import {
  addCheckoutRoutes,
  CHECKOUT_OUTCOMES,
  checkoutOutcomeSchema,
  sendTopupResult,
} from '../checkout.js'
import type { Action, Panel } from '../panel.js'

function createTransferAction(id: string, label: string, path: string): Action {
  return {
    id,
    label,
    fields: [
      { name: 'agencyId', label: 'Agency id', defaultValue: DEMO_AGENCY_ID },
      { name: 'amountIdr', label: 'Amount in rupiah', defaultValue: '25000000' },
    ],
    async run(simulator, values) {
      const amountIdr = Number(values.amountIdr)
      await simulator.callPlatformApi('PUT', `${path}/${randomUUID()}`, {
        agencyId: values.agencyId,
        amountIdr,
      })
      return `${formatRupiah(BigInt(amountIdr))} was transferred.`
    },
  }
}

const sendTopupResultAction: Action = {
  id: 'send-topup-result',
  label: 'Send a result for the latest top-up',
  fields: [{ name: 'outcome', label: 'Result', options: CHECKOUT_OUTCOMES }],
  async run(simulator, values) {
    const rows = await simulator.context.db
      .select()
      .from(transactions)
      .where(eq(transactions.type, 'topup'))
      .orderBy(desc(transactions.sequence))
      .limit(1)
    const { id, amountIdr } = requireRow(rows, 'top-up')
    const outcome = checkoutOutcomeSchema.parse(values.outcome)
    await sendTopupResult(simulator, { topupId: id, amountIdr: Number(amountIdr) }, outcome)
    return `The top-up of ${formatRupiah(amountIdr)} was reported as: ${outcome}.`
  },
}

export const walletPanel: Panel = {
  title: 'Wallet',
  actions: [
    createTransferAction('send-settlement', 'Send a settlement', '/settlements'),
    createTransferAction('pay-owner', 'Pay the owner', '/owner-payouts'),
    sendTopupResultAction,
  ],
  addRoutes: addCheckoutRoutes,
}
