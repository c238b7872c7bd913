import { screen, waitFor } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import { Linking } from 'react-native'
import type { Prospect, Website } from '@/api/recruiting'
import { createTestApi, pressButton, renderApp } from '../support/render-app'
import { spyOnRenders } from '../support/render-spy'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

const WEBSITE: Website = {
  introduction: '',
  showsBonusLevels: false,
  showsEvents: false,
  websiteUrl: 'https://sanggar.test/a/bintang',
  referralUrl: 'https://sanggar.test/r/CODE',
  referralCode: 'CODE',
  applicationCount: 0,
  referredApplicationCount: 0,
}

const PROSPECTS: Prospect[] = ['an***8', 'zu***7'].map((maskedHandle, index) => ({
  id: `prospect-${index}`,
  maskedHandle,
  maskedContact: '0800***01',
  category: 'music',
  followerBand: '1k_10k',
  city: null,
  invitedAt: null,
}))

const createRecruitingApi = () =>
  createTestApi()
    .on('get', '/website', WEBSITE)
    .on('get', '/prospects', { items: PROSPECTS, nextCursor: null })

afterEach(() => jest.restoreAllMocks())

test('the website link is copied', async () => {
  await renderApp({ api: createRecruitingApi(), path: '/share' })
  await pressButton('Copy: Agency website')
  await screen.findByText('Link copied.')
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('https://sanggar.test/a/bintang')
})

test('the referral link is shared with an invitation', async () => {
  const { share } = await renderApp({ api: createRecruitingApi(), path: '/share' })
  await pressButton('Share referral link')
  expect(share.shareText).toHaveBeenCalledWith(
    'Stream with Bintang Timur. Apply here: https://sanggar.test/r/CODE',
  )
})

test("a keystroke in the website's introduction renders only its field", async () => {
  const spy = spyOnRenders()
  await renderApp({ api: createRecruitingApi(), path: '/share/website' })
  await spy.changeText('Introduction', 'W')
  expect(spy.listRenderedLabels()).toEqual(['Introduction'])
})

test('a second invite is sent while the first is pending', async () => {
  const sendResponses: (() => void)[] = []
  const api = createRecruitingApi().on('post', '/prospects/{id}/invite', async () => {
    await new Promise<void>((resolve) => sendResponses.push(resolve))
    return { invitedAt: '2027-01-10T00:00:00Z' }
  })
  await renderApp({ api, path: '/talent' })
  await pressButton('Invite an***8')
  await pressButton('Invite zu***7')

  await waitFor(() => expect(sendResponses).toHaveLength(2))
  sendResponses.forEach((sendResponse) => sendResponse())
  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Invite / })).toEqual([]))
})

test('a link with an unknown tab opens Discover', async () => {
  await renderApp({ api: createRecruitingApi(), path: '/talent?tab=unknown' })
  expect(screen.getByLabelText('Discover')).toBeSelected()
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
