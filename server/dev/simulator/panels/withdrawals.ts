import { randomUUID } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import { requireRow } from '../../../src/http/errors.js'
import { formatRupiah } from '../../../src/lib/money.js'
import { normalizeHandle } from '../../../src/modules/creators/handle.js'
import { creators } from '../../../src/modules/creators/tables.js'
import { withdrawals } from '../../../src/modules/withdrawals/tables.js'
import { DEMO_AGENCY_ID } from '../../demo/agency.js'
import { createDemoPerson } from '../../demo/people.js'
import type { Action, Panel } from '../panel.js'

const requestWithdrawal: Action = {
  id: 'request-withdrawal',
  label: 'Request a withdrawal',
  fields: [
    { name: 'handle', label: 'Demo creator', defaultValue: createDemoPerson(2).handle },
    { name: 'amountIdr', label: 'Amount in rupiah', defaultValue: '1500000' },
  ],
  async run({ context, callPlatformApi }, { handle = '', amountIdr }) {
    const rows = await context.db
      .select()
      .from(creators)
      .where(
        and(eq(creators.agencyId, DEMO_AGENCY_ID), eq(creators.handle, normalizeHandle(handle))),
      )
    const creator = requireRow(rows, `demo creator "${handle}"`)
    const id = randomUUID()
    await callPlatformApi('PUT', `/withdrawals/${id}`, {
      creatorId: creator.id,
      amountIdr: Number(amountIdr),
      bankLabel: creator.bankLabel ?? 'BCA •••• 4471',
    })
    return `${creator.displayName} requested ${formatRupiah(BigInt(Number(amountIdr)))} (${id}).`
  },
}

const reportTransfer: Action = {
  id: 'report-transfer',
  label: 'Report a transfer',
  fields: [
    { name: 'status', label: 'Result', options: ['paid', 'failed'] },
    { name: 'id', label: 'Withdrawal id (empty for the oldest approved one)' },
    { name: 'reason', label: 'Reason of a failure', defaultValue: 'The account is closed.' },
  ],
  async run({ context, callPlatformApi }, { id, status, reason }) {
    const rows = await context.db
      .select()
      .from(withdrawals)
      .where(id ? eq(withdrawals.id, id) : eq(withdrawals.status, 'approved'))
      .orderBy(withdrawals.decidedAt)
      .limit(1)
    const withdrawal = requireRow(rows, 'approved withdrawal')
    await callPlatformApi('PUT', `/withdrawals/${withdrawal.id}/result`, {
      status,
      reason: reason || undefined,
    })
    return `The transfer of ${formatRupiah(withdrawal.amountIdr)} is ${status}.`
  },
}

export const withdrawalsPanel: Panel = {
  title: 'Withdrawals',
  actions: [requestWithdrawal, reportTransfer],
}
