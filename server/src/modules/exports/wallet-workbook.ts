import { tzOffset } from '@date-fns/tz'
import { sumAmounts } from '../../lib/money.js'
import { TRANSACTION_TYPES, type Transaction } from '../wallet/tables.js'
import { deserializeRows } from './snapshot.js'
import { EXPORT_TEXTS, type ExportTexts } from './texts.js'
import type { WalletExport } from './wallet-export.js'
import {
  createAmountColumn,
  createSummarySheet,
  createTableSheet,
  writeWorkbook,
  type Column,
  type SummaryLine,
} from './workbook.js'

/** `changeIdr` is 0 unless the transaction succeeded. */
type LedgerRow = Transaction & { changeIdr: bigint; balanceIdr: bigint }

function addBalances(transactions: Transaction[], openingBalanceIdr: bigint): LedgerRow[] {
  let balanceIdr = openingBalanceIdr
  return transactions.map((transaction) => {
    const changeIdr = transaction.status === 'success' ? transaction.amountIdr : 0n
    balanceIdr += changeIdr
    return { ...transaction, changeIdr, balanceIdr }
  })
}

function createSummary(rows: LedgerRow[], openingIdr: bigint, texts: ExportTexts): SummaryLine[][] {
  const typeLines = TRANSACTION_TYPES.map((type) => ({
    label: texts.transactionTypes[type],
    value: sumAmounts(rows.filter((row) => row.type === type).map((row) => row.changeIdr)),
    format: 'rupiah' as const,
  }))
  const closingIdr = rows.at(-1)?.balanceIdr ?? openingIdr
  return [
    [
      { label: texts.openingBalance, value: openingIdr, format: 'rupiah', isTotal: true },
      ...typeLines.filter((line) => line.value !== 0n),
      { label: texts.closingBalance, value: closingIdr, format: 'rupiah', isTotal: true },
    ],
  ]
}

/** A spreadsheet date has no time zone, and the writer takes a `Date`'s UTC fields. */
function toLocalDate(instant: Date, timeZone: string): Date {
  return new Date(instant.getTime() + tzOffset(timeZone, instant) * 60_000)
}

function createColumns(timeZone: string, texts: ExportTexts): Column<LedgerRow>[] {
  return [
    {
      title: texts.date,
      width: 17,
      format: 'dateTime',
      getValue: (row) => toLocalDate(row.createdAt, timeZone),
    },
    {
      title: texts.type,
      width: 21,
      format: 'text',
      getValue: (row) => texts.transactionTypes[row.type],
    },
    { title: texts.description, width: 32, format: 'text', getValue: (row) => row.label },
    {
      title: texts.status,
      width: 12,
      format: 'text',
      getValue: (row) => texts.statuses[row.status],
    },
    { title: texts.reference, width: 39, format: 'text', getValue: (row) => row.refId },
    createAmountColumn(texts.inflow, (row) => (row.changeIdr > 0n ? row.changeIdr : null)),
    createAmountColumn(texts.outflow, (row) => (row.changeIdr < 0n ? -row.changeIdr : null)),
    createAmountColumn(texts.uncredited, (row) =>
      row.status === 'success' ? null : row.amountIdr,
    ),
    { title: texts.balance, width: 19, format: 'rupiah', getValue: (row) => row.balanceIdr },
  ]
}

export function renderWalletWorkbook(wallet: WalletExport): Promise<Buffer> {
  const { documentHeader, openingBalanceIdr, timeZone } = wallet
  const texts = EXPORT_TEXTS[documentHeader.language]
  const rows = addBalances(deserializeRows(wallet.rows), openingBalanceIdr)
  return writeWorkbook([
    createSummarySheet(texts.wallet, documentHeader, createSummary(rows, openingBalanceIdr, texts)),
    createTableSheet(texts.transactions, documentHeader, createColumns(timeZone, texts), rows),
  ])
}
