import { bigint, customType, timestamp, uuid } from 'drizzle-orm/pg-core'

export const idColumn = () => uuid().primaryKey().defaultRandom()

export const amountColumn = () => bigint({ mode: 'bigint' })

/** A count that can exceed 32 bits but stays below 2^53, such as diamonds. */
export const largeCountColumn = () => bigint({ mode: 'number' })

/** Millisecond precision, so that a value survives the round trip through `Date` and cursors. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 })

export const bytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' })
