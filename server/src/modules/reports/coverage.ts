import { ApiError } from '../../http/errors.js'
import {
  countDaysInMonth,
  getDayOfMonth,
  getMonth,
  shiftMonth,
  type Month,
} from '../../lib/months.js'
import type { FileLayout, ReportImport } from './tables.js'

export type Coverage = { isProvisional: boolean; coveredDayCount: number }

/** A report is provisional if its month had not ended at upload, or its period is only a part. */
export function getCoverage(
  { month, layout, uploadedAt }: Pick<ReportImport, 'month' | 'layout' | 'uploadedAt'>,
  timeZone: string,
): Coverage {
  const dayCount = countDaysInMonth(month)
  const uploadMonth = getMonth(uploadedAt, timeZone)
  const elapsedDayCount = month === uploadMonth ? getDayOfMonth(uploadedAt, timeZone) : dayCount
  const coveredDayCount = Math.min(layout.period?.coveredDayCount ?? dayCount, elapsedDayCount)
  return { isProvisional: month >= uploadMonth || coveredDayCount < dayCount, coveredDayCount }
}

export function getLastMonth(now: Date, timeZone: string): Month {
  return shiftMonth(getMonth(now, timeZone), -1)
}

/** Returns the chosen month, else the file's, else `defaultMonth`. The first two must agree. */
export function resolveMonth(
  chosenMonth: Month | undefined,
  { period }: FileLayout,
  defaultMonth: Month,
): Pick<ReportImport, 'month' | 'isMonthChosen'> {
  if (chosenMonth && period && period.month !== chosenMonth) {
    const message = `The file covers ${period.month}, but the chosen month is ${chosenMonth}.`
    throw new ApiError(422, 'month_mismatch', message, { fileMonth: period.month, chosenMonth })
  }
  return {
    month: chosenMonth ?? period?.month ?? defaultMonth,
    isMonthChosen: chosenMonth !== undefined,
  }
}
