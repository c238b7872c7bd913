import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { toPrintableText } from '../../src/modules/exports/pdf-text.js'
import { violations } from '../../src/modules/violations/tables.js'
import { createTestAgency, LEVEL_1 } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { downloadFile } from './support.js'

const server = useTestServer()
const LEVEL_2 = { ...LEVEL_1, level: 2, minDiamonds: 50_000, bonusIdr: 900_000n }
const month = '2026-12'

async function createStatement(options = {}) {
  const agency = await createTestAgency(server, { levels: [LEVEL_1, LEVEL_2] })
  const { id: creatorId } = await agency.createCreator({ handle: 'dinda.ayu' })
  const figures = { creatorId, diamonds: 12_000, liveMinutes: 1_505, validDays: 12 }
  await agency.seedRecap(month, [figures], options)
  const path = `/recaps/${month}/creators/${creatorId}/statement`
  const cutBonus = async (deductionIdr: number, note: string): Promise<void> => {
    const body = { creatorId, month, category: 'schedule', note, deductionIdr }
    expect((await agency.sendWithPin('post', '/violations', body)).status).toBe(200)
  }
  const getText = async (query = ''): Promise<string> =>
    (await agency.get(path + query).expect(200)).body.text
  return { agency, creatorId, path, cutBonus, getText }
}

test('the text shows how the net was calculated and what the next level needs', async () => {
  const { cutBonus, getText } = await createStatement()
  await cutBonus(50_000, 'Missed two shows')

  expect((await getText()).split('\n')).toEqual([
    'Monthly statement · December 2026',
    'Dinda Ayu (@dinda.ayu)',
    'Bintang Timur',
    '',
    'Diamonds: 12.000',
    'Live hours: 25,0',
    'Valid days: 12',
    '',
    'Royalty (12.000 × Rp 75): Rp 900.000',
    'Agency commission (20%): −Rp 180.000',
    'Level 1 bonus: +Rp 200.000',
    'Deduction · Schedule (Missed two shows): −Rp 50.000',
    '',
    'Net: Rp 870.000',
    '',
    'To level 2 · Rp 900.000',
    'Diamonds: 38.000 short',
    'Live hours: Reached',
  ])
})

test('the language follows the request unless the query names one', async () => {
  const { agency, path, getText } = await createStatement()
  const response = await agency.get(path).set('Accept-Language', 'id').expect(200)
  expect(response.body.text).toContain('Bersih: Rp 920.000')
  expect(await getText('?language=id')).toBe(response.body.text)
})

test('a provisional month is labelled', async () => {
  const { getText } = await createStatement({ isProvisional: true })
  expect(await getText()).toContain('December 2026 · Provisional')
})

test('deductions above a lowered bonus are shown as not applied', async () => {
  const { agency, creatorId, cutBonus, getText } = await createStatement()
  await cutBonus(50_000, 'Late')
  await agency.seedRecap(month, [{ creatorId, diamonds: 100 }])
  expect(await getText()).toContain('not applied: +Rp 50.000\n\nNet: Rp 6.000')
})

test('a reversed deduction is left out', async () => {
  const { agency, creatorId, cutBonus, getText } = await createStatement()
  await cutBonus(50_000, 'Late')
  await server.context.db
    .update(violations)
    .set({ reversedAt: server.clock.now() })
    .where(eq(violations.creatorId, creatorId))
  await agency.seedRecap(month, [{ creatorId, diamonds: 100 }])
  expect(await getText()).not.toContain('Deduction')
})

test('the PDF is one page, and continues on more when deductions need them', async () => {
  const { agency, path, cutBonus } = await createStatement()
  const countPages = async (): Promise<number | undefined> => {
    const pdf = await downloadFile(agency.get(`${path}/pdf`).expect('Content-Type', /pdf/))
    return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length
  }
  expect(await countPages()).toBe(1)
  for (let index = 0; index < 5; index++) await cutBonus(1_000, 'Missed a show. '.repeat(13))
  expect(await countPages()).toBe(2)
})

test('text in the PDF keeps only what its font can draw', () => {
  expect(toPrintableText('𝓓𝓲𝓷𝓭𝓪 🦋 Ayú\n美 −Rp')).toBe('Dinda Ayú ? −Rp')
})

test.each(['', '/pdf'])("another agency's statement%s is not found", async (suffix) => {
  const { path } = await createStatement()
  const other = await createStatement()
  await other.agency.get(path + suffix).expect(404)
})
