import type { Month } from '../../../src/lib/months.js'
import { getLastMonth } from '../../../src/modules/reports/coverage.js'
import { createDemoPerformance, createDemoPerson } from '../../demo/people.js'
import { createCreatorDataWorkbook, type CreatorDataRow } from '../../report-files.js'
import type { Panel } from '../panel.js'

/** The last three people are not in the demo agency. */
const DEFAULT_ROW_COUNT = 217
const MAX_ROW_COUNT = 50_000

/** Changes to the demo's own figures, by row index: three problems and a few corrections. */
const ROW_EDITS: Record<number, Partial<CreatorDataRow>> = {
  2: { diamonds: 131_880 },
  9: { diamonds: 124_500 },
  39: { diamonds: -1200 },
  85: { validDays: 34 },
  120: { handle: '', externalId: null },
}

function createSampleReport(month: Month, rowCount: number): Buffer {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    ...createDemoPerson(index),
    ...createDemoPerformance(index, 0),
    ...ROW_EDITS[index],
  }))
  return createCreatorDataWorkbook({ month, rows })
}

export const reportsPanel: Panel = {
  title: 'Reports',
  actions: [
    {
      id: 'link-sample-report',
      label: "Get the address of last month's sample report",
      fields: [{ name: 'rowCount', label: 'Rows', defaultValue: String(DEFAULT_ROW_COUNT) }],
      run: async ({ url }, { rowCount = '' }) =>
        `Download it from ${url}/sample-report?${new URLSearchParams({ rowCount })}`,
    },
  ],
  addRoutes(router, { clock }) {
    router.get('/sample-report', (request, response) => {
      const month = getLastMonth(clock.now(), 'Asia/Jakarta')
      const rowCount = Math.min(Number(request.query.rowCount) || DEFAULT_ROW_COUNT, MAX_ROW_COUNT)
      response.attachment(`Creator data ${month}.xlsx`).send(createSampleReport(month, rowCount))
    })
  },
}
