import { fireEvent, screen } from '@testing-library/react-native'
import type { BannerImage } from '@/api/promotions'
import { Refusal } from '../../dev/in-memory-api'
import { createTestApi, enterPin, pressButton, renderApp } from '../support/render-app'
import { spyOnRenders } from '../support/render-spy'

const IMAGE: BannerImage = {
  id: 'image-1',
  status: 'ready',
  title: 'Audition',
  imageUrl: 'https://sanggar.test/banner-images/1',
}
const QUOTE = { days: 7, dayPriceIdr: 100_000, costIdr: 700_000, shortfallIdr: 0 }

afterEach(() => jest.restoreAllMocks())

async function renderFormWithBanner() {
  const api = createTestApi()
    .on('get', '/wallet', { balanceIdr: 1_000_000, owedIdr: 400_000 })
    .on('get', '/promotions/quote', QUOTE)
    .on('post', '/promotions/banner', { ...IMAGE, status: 'queued', imageUrl: null })
    .on('get', '/promotions/images/{id}', IMAGE)
  await renderApp({ api, path: '/promotions/new?title=Audition&targetUrl=https://example.com' })
  await pressButton('Generate with AI')
  await screen.findByLabelText('Banner preview')
  return api
}

test('the PIN sheet warns when the purchase leaves less than is owed', async () => {
  await renderFormWithBanner()
  await pressButton('Submit for review')
  expect(
    await screen.findByText('This leaves Rp 300.000, less than the Rp 400.000 owed to creators.'),
  ).toBeOnTheScreen()
})

test('a changed price refuses the quoted cost and shows the new one', async () => {
  const api = await renderFormWithBanner()
  api
    .on('get', '/promotions/quote', { ...QUOTE, dayPriceIdr: 120_000, costIdr: 840_000 })
    .on('post', '/promotions', () => {
      throw new Refusal(409, 'promotion_price_changed', { costIdr: 840_000 })
    })
  await pressButton('Submit for review')
  await enterPin()
  await screen.findByText('Rp 840.000')
  expect(api.listRequests('post', '/promotions')[0]?.body).toMatchObject({
    costIdr: 700_000,
    imageId: 'image-1',
  })
})

test('a failed regeneration keeps the earlier banner', async () => {
  const api = await renderFormWithBanner()
  const failedImage: BannerImage = { ...IMAGE, id: 'image-2', status: 'failed', imageUrl: null }
  api
    .on('post', '/promotions/banner', { ...failedImage, status: 'queued' })
    .on('get', '/promotions/images/{id}', failedImage)
  await pressButton('Regenerate')
  await screen.findByText(/^The banner couldn't be generated/)
  expect(screen.getByLabelText('Banner preview')).toBeOnTheScreen()
})

test('editing the title warns that the banner shows the earlier one', async () => {
  await renderFormWithBanner()
  fireEvent.changeText(screen.getByLabelText('Title'), 'Showcase')
  expect(await screen.findByText(/shows the earlier title/)).toBeOnTheScreen()
})

test('a keystroke in Title renders only its field', async () => {
  const spy = spyOnRenders()
  await renderFormWithBanner()
  await spy.changeText('Title', 'Auditions')
  expect(spy.listRenderedLabels()).toEqual(['Title'])
})

test('a keystroke in Days updates the quote, and renders no other field or the screen', async () => {
  const spy = spyOnRenders()
  const api = await renderFormWithBanner()
  api.on('get', '/promotions/quote', { ...QUOTE, days: 5, costIdr: 500_000 })
  await spy.changeText('Days', '5')
  await screen.findByText('Rp 500.000')
  expect(spy.listRenderedLabels()).toEqual(['Days'])
})

test('a failed quote blocks submitting until its retry succeeds', async () => {
  const api = createTestApi().on('get', '/promotions/quote', QUOTE)
  api.setFault(500, '/promotions/quote')
  await renderApp({ api, path: '/promotions/new' })
  await screen.findByText(/^The server ran into a problem/)
  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled()

  api.setFault(null)
  await pressButton('Try again')

  await screen.findByText('Rp 700.000')
  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeEnabled()
})
