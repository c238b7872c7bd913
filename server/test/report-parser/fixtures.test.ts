import { readFileSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import { createCreatorDataWorkbook } from '../../dev/report-files.js'
import { parseReport } from '../../src/modules/reports/parser/parse-report.js'
import type { ParsedReport } from '../../src/modules/reports/parser/types.js'

type Expectation = { rows: object[]; skippedRows?: Record<string, string> }

function readFixture(name: string): Buffer {
  return readFileSync(new URL(`../fixtures/reports/${name}`, import.meta.url))
}

function parseFixture(name: string): Promise<ParsedReport> {
  return parseReport({ content: readFixture(name), knownMappings: {} })
}

const expectations: Record<string, Expectation> = JSON.parse(
  readFixture('expected.json').toString(),
)

describe('sample reports', () => {
  test.each(Object.entries(expectations).filter(([, { rows }]) => rows))(
    '%s gives its expected rows',
    async (name, { rows, skippedRows = {} }) => {
      const report = await parseFixture(name)
      const keptRows = report.rows.filter((row) => !(row.rowNumber in skippedRows))
      expect(keptRows).toMatchObject(rows.map((row) => ({ ...row, problem: null })))
      expect(report.rows).toHaveLength(rows.length + Object.keys(skippedRows).length)
    },
  )

  test.each([
    ['creator-data.xlsx', { month: '2026-12', coveredDayCount: 31 }],
    ['task.xlsx', { month: '2026-12', coveredDayCount: 31 }],
    ['creator-data-partial.csv', { month: '2026-12', coveredDayCount: 11 }],
    ['own-sheet.csv', null],
  ])('%s has the period %j', async (name, period) => {
    expect((await parseFixture(name)).period).toEqual(period)
  })

  test('a period of several months is refused, naming the first and the last', async () => {
    await expect(parseFixture('creator-data-three-months.csv')).rejects.toMatchObject({
      status: 422,
      code: 'report_several_months',
      details: { firstMonth: '2026-10', lastMonth: '2026-12' },
    })
  })

  test('a rolling 30 days is refused, naming the right export', async () => {
    await expect(parseFixture('manage-creators.csv')).rejects.toThrow('Creator data')
  })

  test('cell problems name their cell and its text', async () => {
    const { rows } = await parseFixture('row-problems.csv')
    expect(rows.flatMap((row) => row.problem ?? [])).toEqual([
      { code: 'negative', field: 'diamonds', cell: 'B4', text: '-1200' },
      { code: 'missing', field: 'diamonds', cell: 'B7', text: '' },
      { code: 'unreadable', field: 'diamonds', cell: 'B8', text: 'banyak' },
    ])
  })

  test('a Task export gives ids and display names', async () => {
    expect((await parseFixture('task.xlsx')).rows.slice(0, 2)).toMatchObject([
      { externalId: '7000000000000000001', displayName: 'Dinda ✨' },
      { externalId: null, displayName: 'Laras' },
    ])
  })

  test('a generated workbook has the headers of a real one and keeps its values', async () => {
    const rows = [
      {
        handle: 'ayu',
        externalId: '7000000000000000001',
        diamonds: 9,
        liveMinutes: 61,
        validDays: 1,
      },
      { handle: '007', externalId: null, diamonds: 0, liveMinutes: 0, validDays: 0 },
    ]
    const content = createCreatorDataWorkbook({ month: '2026-02', rows, lastCoveredDay: 9 })
    expect(await parseReport({ content, knownMappings: {} })).toMatchObject({
      headers: (await parseFixture('creator-data.xlsx')).headers,
      period: { month: '2026-02', coveredDayCount: 9 },
      rows,
    })
  })
})
