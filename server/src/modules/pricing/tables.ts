import { sql } from 'drizzle-orm'
import { boolean, check, integer, pgTable, text } from 'drizzle-orm/pg-core'
import { amountColumn, largeCountColumn } from '../../db/columns.js'

export const diamondRates = pgTable('diamond_rates', {
  /** The first month in which the rate applies. */
  month: text().primaryKey(),
  /** Ten-thousandths of a rupiah per diamond. */
  scaledRate: largeCountColumn().notNull(),
})

export const platformPrices = pgTable(
  'platform_prices',
  {
    isSingleton: boolean().primaryKey().default(true),
    campaignFeeBasisPoints: integer().notNull(),
    promotionDayPriceIdr: amountColumn().notNull(),
  },
  (table) => [check('platform_prices_single_row', sql`${table.isSingleton}`)],
)
