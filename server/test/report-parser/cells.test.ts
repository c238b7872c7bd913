import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { parseDuration } from '../../src/modules/reports/parser/durations.js'
import { getHeaderSignature, matchHeaders } from '../../src/modules/reports/parser/headers.js'
import { parseExternalId, parseHandle } from '../../src/modules/reports/parser/identifiers.js'
import { MAX_CELL_VALUE } from '../../src/modules/reports/parser/limits.js'
import { parseCount, type NumberResult } from '../../src/modules/reports/parser/numbers.js'
import { parsePeriod } from '../../src/modules/reports/parser/periods.js'
import { getDisplayText } from '../../src/modules/reports/parser/sheet.js'
import { CELL_PROBLEM_CODES } from '../../src/modules/reports/parser/types.js'

const FUZZ_OPTIONS = { numRuns: 3_000 }
const token = fc.constantFrom(...'0019.,:-+() e~/hmsdj', '000', '2026', 'jam', '\0', '\ud800')
const anyCell = fc.oneof(fc.string({ unit: token }), fc.string({ unit: 'binary' }), fc.double())

function expectValueOrProblem(result: NumberResult): void {
  if (typeof result === 'string') expect(CELL_PROBLEM_CODES).toContain(result)
  else expect(Number.isInteger(result) && result >= 0 && result <= MAX_CELL_VALUE).toBe(true)
}

describe('counts', () => {
  test.each([
    '12000',
    '12.000',
    '12,000',
    '12 000',
    '12\u00a0000',
    "12'000",
    '12000.0',
    '12.000,00',
    '12,000.00',
    '+12000',
    '="12000"',
    '１２０００',
    '1.2000E+04',
    '12.000 berlian',
  ])('%s is twelve thousand', (text) => expect(parseCount(text)).toBe(12_000))

  test.each([
    ['', 'missing'],
    ['-', 'missing'],
    ['-1.200', 'negative'],
    ['−5', 'negative'],
    ['(5)', 'negative'],
    [-5, 'negative'],
    ['12.5', 'unreadable'],
    [12.5, 'unreadable'],
    ['1.2E+04', 'unreadable'],
    ['12k', 'unreadable'],
    ['1.2.3', 'unreadable'],
    ['12%', 'unreadable'],
    ['9999999999', 'unreadable'],
  ])('%j is %s', (cell, code) => expect(parseCount(cell)).toBe(code))

  test('a count keeps its value in any grouping', () => {
    const locale = fc.constantFrom('en-US', 'id-ID', 'fr-FR', 'de-CH', 'en-IN')
    fc.assert(
      fc.property(fc.nat(MAX_CELL_VALUE), locale, (value, locale) => {
        expect(parseCount(value.toLocaleString(locale))).toBe(value)
      }),
    )
  })

  test('any cell gives a count or a problem', () => {
    fc.assert(
      fc.property(anyCell, (cell) => expectValueOrProblem(parseCount(cell))),
      FUZZ_OPTIONS,
    )
  })
})

describe('durations', () => {
  test.each([
    '25,5',
    '25.5',
    '25.500',
    '25:30',
    '25:30:59',
    '25h 30m 59s',
    '25h30min',
    '25 jam 30 menit',
    '25j 30mnt 5dtk',
    '1d 1h 30m',
    '1.530 menit',
    25.5,
  ])('%s is 25.5 hours', (cell) => expect(parseDuration(cell, 'hours')).toBe(1_530))

  test.each([
    ['1.199', 'minutes', 1_199],
    ['90.9', 'minutes', 90],
    ['19.983333', 'hours', 1_199],
    ['19.9999', 'hours', 1_199],
    ['1.250', 'assumedHours', 'ambiguous'],
    ['25:30', 'minutes', 'ambiguous'],
    ['13d', 'hours', 'ambiguous'],
    ['25:75', 'hours', 'unreadable'],
    ['2m 5h', 'hours', 'unreadable'],
    ['5h 30', 'hours', 'unreadable'],
    ['-1h', 'hours', 'negative'],
  ] as const)('%s in a column of %s gives %s', (text, unit, expected) => {
    expect(parseDuration(text, unit)).toBe(expected)
  })

  test('every notation of a duration truncates to the same minute', () => {
    const secondCount = fc.oneof(
      fc.nat(744 * 3_600),
      fc.nat(744 * 60).map((minutes) => minutes * 60),
    )
    fc.assert(
      fc.property(secondCount, (seconds) => {
        const parts = [Math.floor(seconds / 3_600), Math.floor(seconds / 60) % 60, seconds % 60]
        const cells = [
          `${parts[0]}h ${parts[1]}m ${parts[2]}s`,
          parts.map((part) => String(part).padStart(2, '0')).join(':'),
          seconds / 3_600,
          String(seconds / 3_600),
          (seconds / 3_600).toFixed(6).replace('.', ','),
          { type: 'duration', dayCount: seconds / 86_400, text: '' } as const,
        ]
        for (const cell of cells) {
          expect(parseDuration(cell, 'hours')).toBe(Math.floor(seconds / 60))
        }
      }),
      FUZZ_OPTIONS,
    )
  })

  test('any cell gives minutes or a problem', () => {
    const unit = fc.constantFrom('hours', 'assumedHours', 'minutes' as const)
    fc.assert(
      fc.property(anyCell, unit, (cell, unit) => expectValueOrProblem(parseDuration(cell, unit))),
      FUZZ_OPTIONS,
    )
  })
})

describe('identifiers', () => {
  test.each([
    '0',
    'The creator has quit the network',
    '7.12346E+18',
    '7123456789012340000',
    '7123456789012345856.0',
    7.1234e18,
  ])('%s is no creator id', (cell) => expect(parseExternalId(cell)).toBeNull())

  test.each(['7123456789012345678', "'7123456789012345678", '7123456789012345678.0'])(
    '%s is a creator id',
    (cell) => expect(parseExternalId(cell)).toBe('7123456789012345678'),
  )

  test.each(['a\0b', 'a'.repeat(65), '#N/A'])('the handle %j is unreadable', (cell) => {
    expect(parseHandle(cell)).toEqual({ handle: null, isUnreadable: true })
  })

  test('any cell gives text that PostgreSQL can store', () => {
    fc.assert(
      fc.property(anyCell, (cell) => {
        expect(`${parseHandle(cell).handle} ${getDisplayText(cell)}`).not.toMatch(/[\0\p{Cs}]/u)
      }),
      FUZZ_OPTIONS,
    )
  })
})

describe('periods', () => {
  test.each([
    '2026-12-01 ~ 2026-12-31',
    '2026/12/1 - 2026/12/31',
    '01/12/2026 ~ 31/12/2026',
    '12/01/2026 ~ 12/31/2026',
    '2026-12',
    '2026-12-01',
    202612,
  ])('%s is December 2026', (cell) =>
    expect(parsePeriod(cell)).toEqual({ start: '2026-12-01', end: '2026-12-31' }),
  )

  test.each(['202613', '2026-02-01 ~ 2026-02-30', '2026-12-31 ~ 2026-12-01', '01/12/2026'])(
    '%s is no period',
    (cell) => expect(parsePeriod(cell)).toBeNull(),
  )
})

describe('headers', () => {
  const headers = ["Creator's username", 'Diamonds last month', 'Diamonds', 'LIVE duration']

  test('case, spacing, apostrophes and a colon change neither mapping nor signature', () => {
    const style = fc.record({
      space: fc.constantFrom(' ', '_', '  ', '\u00a0', '\n', ''),
      apostrophe: fc.constantFrom("'", '’', '`', '´'),
      suffix: fc.constantFrom('', ':', ' : ', '：'),
      isUpperCase: fc.boolean(),
    })
    fc.assert(
      fc.property(style, ({ space, apostrophe, suffix, isUpperCase }) => {
        const variants = headers
          .map((header) => header.replaceAll(' ', space).replace("'", apostrophe) + suffix)
          .map((header) => (isUpperCase ? header.toUpperCase() : header))
        expect(matchHeaders(variants).columns).toMatchObject({
          handle: 0,
          diamonds: 2,
          duration: 3,
        })
        expect(getHeaderSignature(variants)).toBe(getHeaderSignature(headers))
      }),
    )
  })

  test('arbitrary extra headers never take a field', () => {
    fc.assert(
      fc.property(fc.array(anyCell), (cells) => {
        expect(matchHeaders([...headers, ...cells])).toEqual(matchHeaders(headers))
      }),
    )
  })

  test('a repeated header, or hours beside minutes, is left for the owner to map', () => {
    const { columns } = matchHeaders(['akun', 'berlian', 'berlian', 'jam', 'menit'])
    expect(columns).toMatchObject({ handle: 0, diamonds: null, duration: null })
  })
})
