import type { Context } from '../../src/context.js'
import { countDaysInMonth, getMonthStart, shiftMonth, type Month } from '../../src/lib/months.js'
import { commitPreview } from '../../src/modules/reports/confirmation.js'
import { packFile } from '../../src/modules/reports/files.js'
import { parseFile } from '../../src/modules/reports/parser/parse-file.js'
import { createPreview } from '../../src/modules/reports/previews.js'
import type { DemoAgency } from './agency.js'
import { createDemoPerformance } from './people.js'

const HEADERS =
  "Data period,Creator ID,Creator's username,Diamonds,LIVE duration,Valid go LIVE days"
const HOUR_MS = 3_600_000

type Upload = {
  monthsAgo: number
  /** The time of the upload, counted from the end of the month. */
  delayHours: number
  /** An early export, which lacks some creators and the others' last gifts. */
  isIncomplete?: boolean
}

const REIMPORTED_MONTHS_AGO = [3, 0]

function listUploads(monthsAgo: number): Upload[] {
  const fullUpload = { monthsAgo, delayHours: 57.6 + ((monthsAgo * 7) % 11) * 1.1 }
  const earlyUpload = { monthsAgo, delayHours: 9.2, isIncomplete: true }
  return REIMPORTED_MONTHS_AGO.includes(monthsAgo) ? [earlyUpload, fullUpload] : [fullUpload]
}

/** Oldest first. */
const UPLOADS = Array.from({ length: 12 }, (_, index) => 11 - index).flatMap(listUploads)

function createCsv(agency: DemoAgency, month: Month, { monthsAgo, isIncomplete }: Upload): Buffer {
  const period = `${month}-01 ~ ${month}-${countDaysInMonth(month)}`
  const monthEnd = getMonthStart(shiftMonth(month, 1), agency.session.timeZone)
  const lines = agency.creators.flatMap(({ externalId, handle, joinedAt }, index) => {
    if (joinedAt >= monthEnd) return []
    if (isIncomplete && index % 70 === 4) return []
    const { diamonds, liveMinutes, validDays } = createDemoPerformance(index, monthsAgo)
    const reportedDiamonds =
      isIncomplete && index % 12 === 1 ? Math.round(diamonds * 0.93) : diamonds
    const duration = `${Math.floor(liveMinutes / 60)}h ${liveMinutes % 60}m 0s`
    return [period, externalId, handle, reportedDiamonds, duration, validDays].join(',')
  })
  return Buffer.from([HEADERS, ...lines].join('\n'))
}

/** Imports twelve months, two of them twice. All but the last two are marked as already paid. */
export async function seedReports(context: Context, agency: DemoAgency): Promise<void> {
  const { session } = agency
  for (const upload of UPLOADS) {
    const month = shiftMonth(agency.lastMonth, -upload.monthsAgo)
    const monthEnd = getMonthStart(shiftMonth(month, 1), session.timeZone).getTime()
    const uploadTime = Math.min(
      monthEnd + upload.delayHours * HOUR_MS,
      context.clock.now().getTime(),
    )
    const pastContext = { ...context, clock: { now: () => new Date(uploadTime) } }

    const file = {
      name: `Creator data ${month}${upload.isIncomplete ? ' early' : ''}.csv`,
      content: createCsv(agency, month, upload),
    }
    const parsedReport = await parseFile({ content: file.content, knownMappings: {} })
    const preview = await createPreview(
      pastContext,
      session,
      await packFile(file),
      parsedReport,
      month,
    )
    await commitPreview(pastContext, session, preview, upload.monthsAgo > 1)
  }
}
