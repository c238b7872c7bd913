export const MAX_FILE_BYTES = 20 * 2 ** 20
export const MAX_UNPACKED_BYTES = 160 * 2 ** 20
/** Real workbooks and their parts unpack to a few dozen times their size, and zip bombs to hundreds. */
export const MAX_COMPRESSION_RATIO = 100
/** Up to this unpacked size, any compression ratio is accepted. */
export const RATIO_EXEMPT_BYTES = 16 * 2 ** 20
export const MAX_ARCHIVE_ENTRY_COUNT = 1_000
/** Of all sheets together. It is about the most that fits in a worker's heap. */
export const MAX_CELL_COUNT = 5_000_000
export const MAX_ROW_COUNT = 50_000
export const MAX_COLUMN_COUNT = 200
/** How many non-blank rows at the top of a sheet are searched for the header row. */
export const HEADER_SEARCH_ROW_COUNT = 50
/** The row limit before title, header and total rows are told apart from data rows. */
export const MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT
/** The largest diamond, minute or day count: PostgreSQL's `integer`. */
export const MAX_CELL_VALUE = 2 ** 31 - 1
/** Longer headers, samples and display names are truncated. */
export const MAX_TEXT_LENGTH = 80

export const WORKER_LIMITS = {
  timeoutMs: 90_000,
  maxHeapMegabytes: 768,
  maxWorkerCount: 2,
  maxQueuedCount: 32,
}
