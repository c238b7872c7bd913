import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import type { Report } from '@/api/reports'
import { deviceReportPicker } from '@/services/report-picker'
import { Refusal } from '../../dev/in-memory-api'
import { PROFILE } from '../recaps/fixtures'
import { createTestApi, goOffline, pressButton, renderApp } from '../support/render-app'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const ASSET = { uri: 'file:///cache/report.csv', name: 'report.csv', size: 90 }

const PREVIEW: Report = {
  id: 'report-1',
  status: 'previewed',
  origin: 'upload',
  month: '2026-06',
  fileMonth: null,
  fileName: 'report.csv',
  headers: ['handle', 'diamonds', 'hours'],
  sampleValues: ['dinda', '100', '1'],
  mapping: {
    columns: {
      handle: 0,
      diamonds: 1,
      duration: 2,
      validDays: null,
      externalId: null,
      displayName: null,
      period: null,
    },
    durationUnit: 'hours',
  },
  digest: 'digest-1',
  isProvisional: false,
  isPaidExternallyByDefault: true,
  rateIdr: 75,
  commissionPct: 20,
  termsChoice: null,
  missingFields: [],
  blocker: null,
  rowCount: 3,
  skippedRowCount: 2,
  skippedDiamonds: 1800,
  unknownCreatorCount: 0,
  totals: {
    creatorCount: 1,
    diamonds: 100,
    royaltyIdr: 7500,
    commissionIdr: 1500,
    bonusIdr: 0,
    deductionIdr: 0,
    netIdr: 6000,
  },
  replacement: null,
}

function createPreviewApi(preview = PREVIEW) {
  return createTestApi()
    .on('get', '/reports/{id}', preview)
    .on('get', '/reports/{id}/rows', { items: [], nextCursor: null })
}

const createPicker = () => ({
  pickReport: jest.fn(async () => ({ name: 'report.csv', sizeBytes: 1, source: new Blob() })),
})

describe('the device report picker', () => {
  test('returns a cached copy that FormData can stream, with a type for Android', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] })
    expect(await deviceReportPicker.pickReport()).toEqual({
      name: 'report.csv',
      sizeBytes: 90,
      source: { uri: ASSET.uri, name: 'report.csv', type: 'application/octet-stream' },
    })
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true })
  })

  test('returns null when the owner cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })
    expect(await deviceReportPicker.pickReport()).toBeNull()
  })
})

test('a failed upload can be retried without picking the file again', async () => {
  const api = createPreviewApi().on('post', '/reports', PREVIEW)
  const reportPicker = createPicker()
  await renderApp({ api, path: '/import', services: { reportPicker } })
  api.setFault(500, '/reports')
  await pressButton('Choose file')
  await screen.findByText("Couldn't import report.csv")

  api.setFault(null)
  await pressButton('Try again')
  expect(
    await screen.findByText('Rp 75 per diamond', { includeHiddenElements: true }),
  ).toBeOnTheScreen()
  expect(reportPicker.pickReport).toHaveBeenCalledTimes(1)
})

test('changing the file keeps the chosen month', async () => {
  const api = createPreviewApi().on('post', '/reports', PREVIEW)
  await renderApp({
    api,
    path: '/import?month=2026-06',
    services: { reportPicker: createPicker() },
  })
  await pressButton('Choose file')
  await pressButton('Change file')
  await screen.findByRole('button', { name: 'Choose file' })
  expect(screen.getByText('June 2026', { includeHiddenElements: true })).toBeOnTheScreen()
})

test('offline, a row cannot be linked to a creator', async () => {
  const creator = { ...PROFILE, diamonds: null, levelReached: null }
  const api = createTestApi().on('get', '/creators', { items: [creator], nextCursor: null })
  await renderApp({ api, path: '/reports/report-1/rows/2' })
  await screen.findByRole('button', { name: /^Dinda Ayu/ })
  await goOffline(api)
  expect(screen.queryByRole('button', { name: /^Dinda Ayu/ })).toBeNull()
})

test('a changed preview is shown again, and only then confirmed with its new digest', async () => {
  const api = createPreviewApi().on('post', '/reports/{id}/confirm', () => {
    const totals = { ...PREVIEW.totals, netIdr: 6500 }
    api.on('get', '/reports/{id}', { ...PREVIEW, totals, digest: 'digest-2' })
    throw new Refusal(409, 'preview_changed')
  })
  await renderApp({ api, path: '/reports/report-1' })
  await pressButton('Confirm and calculate')
  expect(screen.getByText('2 rows with 1.800 diamonds will be skipped.')).toBeOnTheScreen()
  await pressButton('Import and calculate')
  await screen.findByText(/The figures changed since this preview/)
  await screen.findAllByText('Rp 6.500')

  fireEvent.press(screen.getByRole('radio', { name: 'Not paid yet' }))
  await pressButton('Import and calculate')
  await waitFor(() =>
    expect(api.listRequests('post', '/reports/report-1/confirm')).toMatchObject([
      { body: { digest: 'digest-1', isPaidExternally: true, replaceExisting: false } },
      { body: { digest: 'digest-2', isPaidExternally: false, replaceExisting: false } },
    ]),
  )
})

test('a preview that cannot be confirmed says why', async () => {
  const api = createPreviewApi({ ...PREVIEW, blocker: 'full_report_exists' })
  await renderApp({ api, path: '/reports/report-1' })
  expect(await screen.findByText(/June 2026 has a full report/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Confirm and calculate' })).toBeDisabled()
})

test('offline, a file cannot be chosen', async () => {
  const api = createTestApi()
  await renderApp({ api, path: '/import' })
  await goOffline(api)
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled()
})
