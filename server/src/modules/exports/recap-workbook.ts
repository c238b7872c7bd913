import { PERCENT_DECIMALS, RATE_DECIMALS, unscaleDecimal } from '../../lib/money.js'
import type { Recap } from '../recaps/tables.js'
import type { RecapExport, RecapExportRow } from './recap-export.js'
import { deserializeRows } from './snapshot.js'
import { EXPORT_TEXTS, type ExportTexts } from './texts.js'
import {
  createAmountColumn,
  createSummarySheet,
  createTableSheet,
  writeWorkbook,
  type Column,
  type SummaryLine,
} from './workbook.js'

type Columns = Column<RecapExportRow>[]

function createSummary(recap: Recap, texts: ExportTexts): SummaryLine[][] {
  return [
    [
      { label: texts.royalty, value: recap.royaltyIdr, format: 'rupiah' },
      { label: texts.commission, value: recap.commissionIdr, format: 'rupiah' },
      { label: texts.bonuses, value: recap.bonusIdr, format: 'rupiah' },
      { label: texts.deductions, value: recap.deductionIdr, format: 'rupiah' },
      { label: texts.netToCreators, value: recap.netIdr, format: 'rupiah', isTotal: true },
    ],
    [
      { label: texts.creators, value: recap.creatorCount, format: 'integer' },
      { label: texts.diamonds, value: recap.diamonds, format: 'integer' },
      { label: texts.hours, value: recap.liveMinutes / 60, format: 'hours' },
      { label: texts.rate, value: unscaleDecimal(recap.scaledRate, RATE_DECIMALS), format: 'rate' },
      {
        label: texts.commissionRate,
        value: unscaleDecimal(recap.commissionBasisPoints, PERCENT_DECIMALS + 2),
        format: 'percent',
      },
    ],
  ]
}

function createNameColumns(texts: ExportTexts): Columns {
  return [
    { title: texts.creator, width: 34, format: 'text', getValue: (row) => row.displayName },
    { title: texts.handle, width: 24, format: 'text', getValue: (row) => row.handle },
  ]
}

function createEarningColumns(texts: ExportTexts): Columns {
  return [
    ...createNameColumns(texts),
    {
      title: texts.diamonds,
      width: 14,
      format: 'integer',
      getValue: (row) => row.diamonds,
      isSummed: true,
    },
    {
      title: texts.hours,
      width: 13,
      format: 'hours',
      getValue: (row) => row.liveMinutes / 60,
      isSummed: true,
    },
    { title: texts.validDays, width: 8, format: 'integer', getValue: (row) => row.validDays },
    { title: texts.level, width: 8, format: 'integer', getValue: (row) => row.levelReached },
    createAmountColumn(texts.royalty, (row) => row.royaltyIdr),
    createAmountColumn(texts.commission, (row) => row.commissionIdr),
    createAmountColumn(texts.bonus, (row) => row.bonusIdr),
    createAmountColumn(texts.deductions, (row) => row.deductionIdr),
    createAmountColumn(texts.net, (row) => row.netIdr),
  ]
}

function createPayoutColumns(texts: ExportTexts): Columns {
  return [
    ...createNameColumns(texts),
    { title: texts.account, width: 22, format: 'text', getValue: (row) => row.bankLabel },
    createAmountColumn(texts.net, (row) => row.netIdr),
    createAmountColumn(texts.bonusAfterDeductions, (row) => row.bonusIdr - row.deductionIdr),
    createAmountColumn(texts.bonusPaid, (row) => row.bonusPaidIdr),
    createAmountColumn(texts.bonusPayable, (row) => row.bonusPayableIdr),
    createAmountColumn(texts.availableNet, (row) => row.availableNetIdr),
  ]
}

export function renderRecapWorkbook({ documentHeader, recap, rows }: RecapExport): Promise<Buffer> {
  const texts = EXPORT_TEXTS[documentHeader.language]
  const items = deserializeRows(rows)
  const payees = items.filter((row) => row.netIdr > 0n || row.bonusPaidIdr > 0n)
  return writeWorkbook([
    createSummarySheet(texts.recap, documentHeader, createSummary(recap, texts)),
    createTableSheet(texts.creators, documentHeader, createEarningColumns(texts), items),
    createTableSheet(texts.payouts, documentHeader, createPayoutColumns(texts), payees),
  ])
}
