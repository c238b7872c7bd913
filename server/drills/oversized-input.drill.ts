import { randomBytes } from 'node:crypto'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { capMemoryGrowth, readPeakMegabytes } from '../dev/deployment/process-memory.js'
import { createEditedWorkbook } from '../test/report-parser/support.js'
import { MONTH, useDeployment } from './deployment.js'

const MAX_GROWTH_MEGABYTES = 400
const MEGABYTE = 2 ** 20

const deployment = useDeployment()

const uploadReport = (content) => (owner) => owner.upload('/reports', content, { month: MONTH })

function uploadWorkbookWithRows(rowsXml, extraParts) {
  const appendRows = (xml) => xml.replace('</sheetData>', () => `${rowsXml}</sheetData>`)
  return uploadReport(createEditedWorkbook(appendRows, extraParts))
}

/** Returns 140 MB of cells, with enough random text among them to pass the compression check. */
function createPaddedCells() {
  const createBlock = () => `${'<c/>'.repeat(17_500)}<!--${randomBytes(1000).toString('hex')}-->`
  return `<row>${Array.from({ length: 2000 }, createBlock).join('')}</row>`
}

async function uploadHugeImage() {
  const image = await sharp({
    create: { width: 27_000, height: 9000, channels: 3, background: 'white' },
  })
    .png({ palette: true, colours: 2, effort: 1 })
    .toBuffer()
  return (owner) => owner.upload('/promotions/images', image)
}

test.each([
  [
    'a zip bomb',
    'report_unpacked_too_large',
    () => uploadWorkbookWithRows(' '.repeat(400 * MEGABYTE)),
  ],
  [
    'a zip bomb beside an incompressible image',
    'report_unpacked_too_large',
    () =>
      uploadWorkbookWithRows(' '.repeat(150 * MEGABYTE), {
        '/xl/media/image1.png': randomBytes(2 * MEGABYTE),
      }),
  ],
  [
    'a zip bomb with padding among its cells',
    'report_too_many_cells',
    () => uploadWorkbookWithRows(createPaddedCells()),
  ],
  [
    'a sheet with a huge declared range',
    'report_range_too_large',
    () => uploadReport(createEditedWorkbook((xml) => xml.replace('A1:C2', 'A1:XFD1048576'))),
  ],
  ['a 100 MB report', 'file_too_large', () => uploadReport(Buffer.alloc(100 * MEGABYTE, 'a'))],
  [
    'a 50 MB JSON body',
    'body_too_large',
    () => (owner) => owner.call('POST', '/campaigns', { title: 'a'.repeat(50 * MEGABYTE) }),
  ],
  ['an image of 250 megapixels', 'image_too_many_pixels', uploadHugeImage],
])(
  '%s is refused as %s under the memory cap, while other requests go on',
  async (_name, expectedCode, createRequest) => {
    const [server] = deployment.servers
    const sendRequest = await createRequest()
    capMemoryGrowth(server, MAX_GROWTH_MEGABYTES)

    const startTime = performance.now()
    let outcome
    void sendRequest(deployment.owner)
      .catch((error) => error)
      .then((result) => (outcome = result))
    while (!outcome) await deployment.owner.call('GET', '/wallet')

    const durationMs = Math.round(performance.now() - startTime)
    console.log(`${outcome.message} (${durationMs} ms, peak ${readPeakMegabytes(server)} MB)`)
    expect(outcome.body?.code).toBe(expectedCode)
  },
)
