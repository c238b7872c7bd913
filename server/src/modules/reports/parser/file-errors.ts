import { ApiError, type ErrorDetails } from '../../../http/errors.js'
import type { Month } from '../../../lib/months.js'
import { MAX_CELL_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './limits.js'

function createFileError(code: string, message: string, details?: ErrorDetails): ApiError {
  return new ApiError(422, code, message, details)
}

/** Factories for the refusals that concern a whole file. */
export const fileErrors = {
  empty: () => createFileError('report_empty', 'The file has no data rows.'),
  unsupportedFormat: () =>
    createFileError('report_unsupported_format', 'The file is not a CSV or XLSX file.'),
  corrupt: () => createFileError('report_corrupt', 'The workbook is damaged or incomplete.'),
  passwordProtected: () =>
    createFileError('report_password_protected', 'The workbook is protected by a password.'),
  unbalancedQuote: (rowNumber: number) =>
    createFileError('report_unbalanced_quote', `Row ${rowNumber} has an unbalanced quote.`, {
      rowNumber,
    }),
  severalSheets: (names: string[]) =>
    createFileError('report_several_sheets', `Several sheets hold a report: ${names.join(', ')}.`, {
      sheetNames: names.join(', '),
    }),
  severalMonths: (firstMonth: Month, lastMonth: Month) =>
    createFileError(
      'report_several_months',
      `The period spans several months, from ${firstMonth} to ${lastMonth}.`,
      { firstMonth, lastMonth },
    ),
  rollingPeriod: () =>
    createFileError(
      'report_rolling_period',
      'A rolling 30 days is not a month. Export "Creator data" instead of "Manage creators".',
    ),
  tooManyRows: () =>
    createFileError('report_too_many_rows', `The file has more than ${MAX_ROW_COUNT} rows.`, {
      maxRowCount: MAX_ROW_COUNT,
    }),
  tooManyColumns: () =>
    createFileError(
      'report_too_many_columns',
      `The file has more than ${MAX_COLUMN_COUNT} columns.`,
      { maxColumnCount: MAX_COLUMN_COUNT },
    ),
  tooManyCells: () =>
    createFileError(
      'report_too_many_cells',
      `The workbook has more than ${MAX_CELL_COUNT} cells.`,
      {
        maxCellCount: MAX_CELL_COUNT,
      },
    ),
  rangeTooLarge: (range: string) =>
    createFileError(
      'report_range_too_large',
      `A sheet declares the range ${range}. The limit is ${MAX_ROW_COUNT} rows and ${MAX_COLUMN_COUNT} columns.`,
      { range, maxRowCount: MAX_ROW_COUNT, maxColumnCount: MAX_COLUMN_COUNT },
    ),
  unpackedTooLarge: (maxMegabytes: number) =>
    createFileError(
      'report_unpacked_too_large',
      `The workbook unpacks to more than ${maxMegabytes} MB.`,
      { maxMegabytes },
    ),
  timeout: (maxSeconds: number) =>
    createFileError('report_parse_timeout', `Reading the file took more than ${maxSeconds} s.`, {
      maxSeconds,
    }),
  outOfMemory: (maxMegabytes: number) =>
    createFileError(
      'report_out_of_memory',
      `Reading the file needs more than ${maxMegabytes} MB of memory.`,
      { maxMegabytes },
    ),
}
