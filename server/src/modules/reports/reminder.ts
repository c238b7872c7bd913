import { defineJob } from '../../jobs/job.js'
import { getDayOfMonth, type Month } from '../../lib/months.js'
import { agencies } from '../agencies/tables.js'
import { listMonthlyFigures, type MonthlyFigures } from '../recaps/displayed-recap.js'
import { getLastMonth } from './coverage.js'
import { notifyReportMissing } from './notifications.js'

const FIRST_REMINDER_DAY = 6

/** Returns last month from the 6th in `timeZone` until that month has a full report. */
export function findMissingReportMonth(
  importedMonths: MonthlyFigures[],
  now: Date,
  timeZone: string,
): Month | null {
  if (getDayOfMonth(now, timeZone) < FIRST_REMINDER_DAY) return null
  const lastMonth = getLastMonth(now, timeZone)
  const recap = importedMonths.find(({ month }) => month === lastMonth)
  return recap && !recap.isProvisional ? null : lastMonth
}

export const remindMissingReportsJob = defineJob({
  name: 'remind_missing_reports',
  // 08:00 to 20:00 in Jakarta. Later runs make up for one that a stopped server missed.
  cron: '0 1,5,9,13 * * *',
  async run(context) {
    const rows = await context.db
      .select({ id: agencies.id, timeZone: agencies.timeZone })
      .from(agencies)
    for (const agency of rows) {
      const importedMonths = await listMonthlyFigures(context, agency.id, agency.timeZone)
      const month = findMissingReportMonth(importedMonths, context.clock.now(), agency.timeZone)
      if (month) await notifyReportMissing(context, agency.id, month)
    }
  },
})
