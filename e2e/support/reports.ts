import { shiftMonth } from '../../src/lib/dates'
import type { AppDriver } from './app-driver'
import type { Account, Backend } from './backend'

export const LEVEL_1 = { level: 1, minDiamonds: 10_000, minHours: 20, bonusIdr: 200_000 }

/** Returns a CSV whose `lines` are `handle,diamonds,hours,valid days`. */
export const createCsv = (...lines: string[]): string =>
  ['handle,diamonds,hours,valid days', ...lines].join('\n')

export const getLastMonth = ({ owner }: Account): string =>
  shiftMonth(owner.agency.currentMonth, -1)

export async function chooseReportFile(
  app: AppDriver,
  content: string | Buffer,
  name = 'report.csv',
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser')
  await app.getButton('Choose file').click()
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) }
  await (await fileChooser).setFiles(file)
}

export async function downloadSampleReport(backend: Backend): Promise<Buffer> {
  const response = await fetch(`${backend.addresses.simulatorUrl}/sample-report`)
  return Buffer.from(await response.arrayBuffer())
}

/** Uploads `content` through the API and returns the id of its preview. */
export async function createPreview(
  backend: Backend,
  account: Account,
  content: string | Buffer,
  name = 'report.csv',
): Promise<string> {
  const form = new FormData()
  form.append('file', new Blob([Uint8Array.from(Buffer.from(content))]), name)
  return (await backend.callAsOwner(account, 'POST', '/reports', form)).id
}
