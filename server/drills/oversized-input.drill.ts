import sharp from 'sharp'
import { expect, test } from 'vitest'
import * as XLSX from 'xlsx'
import { readPeakMegabytes } from '../dev/deployment/peak-memory.js'
import { MONTH, useDeployment } from './deployment.js'

const MAX_PEAK_MEGABYTES = 600

const deployment = useDeployment()

/** Returns a one-cell workbook after `editSheet` has rewritten its sheet's XML. */
function createWorkbook(editSheet) {
  const workbook = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet([['handle']]), 'Sheet1')
  const archive = XLSX.CFB.read(XLSX.write(workbook, { type: 'buffer' }), { type: 'buffer' })
  const sheet = XLSX.CFB.find(archive, '/xl/worksheets/sheet1.xml')
  XLSX.CFB.utils.cfb_add(
    archive,
    '/xl/worksheets/sheet1.xml',
    editSheet(Buffer.from(sheet.content).toString()),
  )
  return Buffer.from(
    XLSX.CFB.write(archive, { type: 'buffer', fileType: 'zip', compression: true }),
  )
}

const uploadReport = (content) => (owner) => owner.upload('/reports', content, { month: MONTH })

const CASES = {
  'a zip bomb': async () =>
    uploadReport(
      createWorkbook((xml) => Buffer.concat([Buffer.from(xml), Buffer.alloc(400 * 2 ** 20, ' ')])),
    ),
  'a sheet with a huge declared range': async () =>
    uploadReport(
      createWorkbook((xml) =>
        Buffer.from(
          xml
            .replace('ref="A1"', 'ref="A1:XFD1048576"')
            .replace(
              '</sheetData>',
              '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
            ),
        ),
      ),
    ),
  'a 100 MB report': async () => uploadReport(Buffer.alloc(100 * 2 ** 20, 'a')),
  'a 50 MB JSON body': async () => (owner) =>
    owner.call('POST', '/campaigns', { title: 'a'.repeat(50 * 2 ** 20) }),
  async 'an image of 250 megapixels'() {
    const image = await sharp({
      create: { width: 27_000, height: 9000, channels: 3, background: 'white' },
    })
      .png({ palette: true, colours: 2, effort: 1 })
      .toBuffer()
    return (owner) => owner.upload('/promotions/images', image)
  },
}

test.each(Object.keys(CASES))(
  '%s is refused within the memory cap while other requests go on',
  async (name) => {
    const send = await CASES[name]()
    const startTime = performance.now()
    let refusal
    void send(deployment.owner).then(
      () => (refusal = 'accepted'),
      (error) => (refusal = error),
    )
    while (!refusal) await deployment.owner.call('GET', '/wallet')

    const peakMegabytes = readPeakMegabytes(deployment.servers[0])
    console.log(
      `${refusal.message} (${Math.round(performance.now() - startTime)} ms, peak ${peakMegabytes} MB)`,
    )
    expect([413, 422]).toContain(refusal.status)
    expect(peakMegabytes).toBeLessThan(MAX_PEAK_MEGABYTES)
  },
)
