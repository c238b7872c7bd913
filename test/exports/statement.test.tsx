import { act, screen } from '@testing-library/react-native'
import { invalidateQueries } from '@/api/query-client'
import { DETAIL } from '../recaps/fixtures'
import { createTestApi, pressButton, renderApp } from '../support/render-app'

test('a cached statement whose refetch fails cannot be sent', async () => {
  const api = createTestApi()
    .on('get', '/recaps/{month}/creators/{id}', DETAIL)
    .on('get', '/recaps/{month}/creators/{id}/statement', { text: 'Net: Rp 920.000' })
  await renderApp({ api, path: '/recap/2026-12/creators/dinda' })
  await pressButton('Share statement')
  await screen.findByText('Net: Rp 920.000')

  api.setFault(500, '/statement')
  await act(invalidateQueries)

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen()
  expect(screen.queryByText('Net: Rp 920.000')).toBeNull()
  expect(screen.getByRole('button', { name: 'Send as text' })).toBeDisabled()
})
