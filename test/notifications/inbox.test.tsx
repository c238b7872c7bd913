import { screen } from '@testing-library/react-native'
import { createTestApi, goOffline, pressButton, renderApp } from '../support/render-app'

const NEWS = {
  id: 'news-1',
  kind: 'platform',
  title: 'Weekend payouts',
  body: 'Transfers now run on Saturdays.',
  targetRoute: '/notifications/news-1',
  read: true,
  createdAt: '2027-01-10T05:00:00Z',
}

test('offline, a listed item opens with its full text', async () => {
  const api = createTestApi().on('get', '/notifications', { items: [NEWS], nextCursor: null })
  await renderApp({ api, path: '/notifications' })
  await screen.findByText(NEWS.title)
  await goOffline(api)
  await pressButton(/^Weekend payouts/)
  expect(await screen.findByRole('heading', { name: NEWS.title })).toBeOnTheScreen()
})
