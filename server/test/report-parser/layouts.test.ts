import { describe, expect, test } from 'vitest'
import {
  createEditedWorkbook,
  createWorkbook,
  HEADERS,
  parseContent,
  parseValues,
} from './support.js'

const LINES = ['Report, December', '', 'handle;diamonds;hours', 'ayu;12.000;25,5', '007;0;0']
const CSV = LINES.join('\n')

describe('CSV', () => {
  test.each(
    Object.entries({
      tabs: CSV.replaceAll(';', '\t'),
      pipes: CSV.replaceAll(';', '|'),
      'quoted commas': CSV.replace('25,5', '"25,5"').replaceAll(';', ','),
      'a separator line': `sep=;\n${CSV}`,
      'mixed line ends': CSV.replace('\n', '\r').replace('5\n', '5\r\n'),
      'UTF-16 LE': Buffer.from(`\ufeff${CSV}`, 'utf16le'),
      'UTF-16 BE': Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16(),
      'a repeated header': LINES.toSpliced(4, 0, LINES[2]!).join('\n'),
      'a total and a note': `${CSV}\nTotal;12.000;25,5\nChecked by Maya`,
      'an unlabelled total': `${CSV}\n;12.000;25,5`,
    }),
  )('%s change nothing', async (_name, content) => {
    expect(await parseValues(content)).toEqual([
      ['ayu', 12_000, 1_530],
      ['007', 0, 0],
    ])
  })

  test('row numbers count title rows and blank rows', async () => {
    expect((await parseContent(CSV)).rows.map((row) => row.rowNumber)).toEqual([4, 5])
  })

  test('a creator named "total" and a handle without values are data rows', async () => {
    expect(await parseValues(`${HEADERS}\ntotal,5,1\nbayu,,\nayu,7,1`)).toEqual([
      ['total', 5, 60],
      ['bayu', null, null],
      ['ayu', 7, 60],
    ])
  })

  test('an unquoted separator inside a number makes the row ambiguous', async () => {
    expect((await parseContent(`${HEADERS}\nayu,12,000,25`)).rows).toMatchObject([
      { diamonds: null, problem: { code: 'ambiguous', cell: 'B2' } },
    ])
  })

  test('an unquoted separator is also ambiguous when the last column is empty', async () => {
    expect((await parseContent(`${HEADERS},note\nayu,12,000,25,\nbayu,5,1,`)).rows).toMatchObject([
      { problem: { code: 'ambiguous' } },
      { problem: null },
    ])
  })
})

describe('mapping', () => {
  const content = 'Title\nWho,Gems,Time\nayu,5,90'

  test('unknown headers give samples and no rows', async () => {
    expect(await parseContent(content)).toMatchObject({
      headers: ['Who', 'Gems', 'Time'],
      sampleValues: ['ayu', '5', '90'],
      missingFields: ['handle', 'diamonds', 'duration'],
      rows: [],
    })
  })

  test('a known mapping replaces the detected one', async () => {
    const { headerSignature, mapping } = await parseContent(content)
    const columns = { ...mapping.columns, handle: 0, diamonds: 1, duration: 2 }
    const { rows } = await parseContent(content, {
      [headerSignature]: { columns, durationUnit: 'minutes' },
    })
    expect(rows).toMatchObject([{ handle: 'ayu', diamonds: 5, liveMinutes: 90, validDays: null }])
  })

  test('a file without headers keeps its first row', async () => {
    expect(await parseContent('ayu,5,1\nbayu,6,2')).toMatchObject({
      headers: ['A', 'B', 'C'],
      sampleValues: ['ayu', '5', '1'],
    })
  })

  test('"Creator data" in an unknown language is read by position', async () => {
    const report = await parseContent(
      'Período,ID,Usuário,Grupo,Gerente,Entrada,Dias,Diamantes,Duração,Dias válidos\n' +
        '2026-12-01 ~ 2026-12-31,7000000000000000001,ayu,-,-,-,243,900,2h 5min 1s,4',
    )
    expect(report.period?.month).toBe('2026-12')
    expect(report.rows).toMatchObject([
      {
        externalId: '7000000000000000001',
        handle: 'ayu',
        diamonds: 900,
        liveMinutes: 125,
        validDays: 4,
      },
    ])
  })
})

describe('workbooks', () => {
  const table = [HEADERS, ['ayu', 5, 1]]

  test('the data sheet is found among notes and hidden copies', async () => {
    const sheets = {
      Notes: [['Read me'], ['First']],
      Old: [HEADERS, ['old', 1, 1]],
      Empty: [],
      Data: table,
    }
    expect(await parseValues(createWorkbook(sheets, 'Old'))).toEqual([['ayu', 5, 60]])
  })

  test('two sheets with a report are refused by name', async () => {
    await expect(parseContent(createWorkbook({ Nov: table, Dec: table }))).rejects.toMatchObject({
      code: 'report_several_sheets',
      details: { sheetNames: 'Nov, Dec' },
    })
  })

  test('number formats and stored formula results are honoured', async () => {
    const row = [
      { t: 'n', v: 7, z: '000' },
      { t: 'n', v: 12, f: '5+7' },
      { t: 'n', v: 25.5 / 24, z: '[h]:mm' },
    ]
    expect(await parseValues(createWorkbook({ Data: [HEADERS, row] }))).toEqual([
      ['007', 12, 1_530],
    ])
  })

  test.each([
    [{ t: 'e', v: 0x2a }, '#N/A'],
    [{ t: 'n', v: 46_167, z: 'd-mmm' }, '2026-05-25'],
  ])('the cell %j is unreadable', async (cell, text) => {
    const { rows } = await parseContent(createWorkbook({ Data: [HEADERS, ['ayu', 5, cell]] }))
    expect(rows[0]?.problem).toEqual({ code: 'unreadable', field: 'duration', cell: 'C2', text })
  })

  test('a formula without a stored result is missing, not zero', async () => {
    const { rows } = await parseContent(
      createEditedWorkbook((xml) => xml.replace('<v>5</v>', '<f>2+3</f>')),
    )
    expect(rows[0]?.problem).toMatchObject({ code: 'missing', cell: 'B2' })
  })

  test('a hyperlink on the whole sheet changes nothing', async () => {
    const hyperlinks = '<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>'
    const content = createEditedWorkbook((xml) =>
      xml.replace('</sheetData>', `</sheetData>${hyperlinks}`),
    )
    expect(await parseValues(content)).toEqual([['ayu', 5, 60]])
  })

  test('a range that only formatting widened is read', async () => {
    const content = createEditedWorkbook((xml) => xml.replace('A1:C2', 'A1:C1048576'))
    expect(await parseValues(content)).toEqual([['ayu', 5, 60]])
  })
})
