import { screen } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import { Linking } from 'react-native'
import { createTestApi, pressButton, renderApp } from '../support/render-app'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

test('the links are copied and shared', async () => {
  const api = createTestApi().on('get', '/website', {
    introduction: '',
    showsBonusLevels: false,
    showsEvents: false,
    websiteUrl: 'https://sanggar.test/a/bintang',
    referralUrl: 'https://sanggar.test/r/CODE',
    referralCode: 'CODE',
    applicationCount: 0,
    referredApplicationCount: 0,
  })
  const { share } = await renderApp({ api, path: '/share' })
  await pressButton('Copy: Agency website')
  await screen.findByText('Link copied.')
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('https://sanggar.test/a/bintang')
  await pressButton('Share referral link')
  expect(share.shareText).toHaveBeenCalledWith(
    'Stream with Bintang Timur. Apply here: https://sanggar.test/r/CODE',
  )
})

test('an applicant is contacted by WhatsApp or by phone', async () => {
  const application = {
    id: 'application-1',
    name: 'Sari',
    handle: 'sari',
    phone: '+6280000000001',
    message: '',
    isReferred: false,
    createdAt: '2027-01-10T00:00:00Z',
  }
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  const api = createTestApi().on('get', '/applications', { items: [application], nextCursor: null })
  await renderApp({ api, path: '/talent?tab=applicants' })
  await pressButton('WhatsApp Sari')
  await pressButton('Call Sari')
  expect(openUrl.mock.calls).toEqual([['https://wa.me/6280000000001'], ['tel:+6280000000001']])
})
