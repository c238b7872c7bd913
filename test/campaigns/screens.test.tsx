import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { Campaign, Submission } from '@/api/campaigns'
import { Refusal } from '../../dev/in-memory-api'
import { createTestApi, enterPin, goOffline, pressButton, renderApp } from '../support/render-app'
import { spyOnRenders } from '../support/render-spy'

const COST = {
  rewardIdr: 50_000,
  quota: 2,
  rewardsIdr: 100_000,
  feePct: 5,
  feeIdr: 5000,
  totalIdr: 105_000,
}

const CAMPAIGN: Campaign = {
  ...COST,
  id: 'campaign-1',
  agencyId: 'agency-1',
  type: 'clipper',
  title: 'Best moments',
  brief: 'Cut a highlight.',
  deadline: '2099-01-20T00:00:00Z',
  reviewEndsAt: '2099-01-27T00:00:00Z',
  status: 'published',
  statusChangedAt: '2027-01-10T00:00:00Z',
  isAcceptingSubmissions: true,
  approvedCount: 0,
  pendingCount: 3,
  rejectedCount: 0,
  rewardedIdr: 0,
  heldIdr: 100_000,
  refundIdr: 0,
}

const SUBMISSIONS: Submission[] = ['Dinda', 'Raka', 'Melati'].map((name) => ({
  id: name,
  campaignId: CAMPAIGN.id,
  creatorId: name,
  handle: name.toLowerCase(),
  displayName: name,
  contentUrl: `https://video.example/${name}`,
  status: 'pending',
  reason: null,
  isExpired: false,
  submittedAt: '2027-01-10T00:00:00Z',
  decidedAt: null,
}))

const DRAFT: Campaign = { ...CAMPAIGN, status: 'draft' }

afterEach(() => jest.restoreAllMocks())

async function renderCampaign(path = `/campaigns/${CAMPAIGN.id}`) {
  const api = createTestApi()
    .on('get', '/campaigns/{id}', CAMPAIGN)
    .on('get', '/campaigns/{id}/submissions', { items: SUBMISSIONS, nextCursor: null })
    .on('post', '/submissions/approve', { approvedCount: 2, rewardedIdr: 1, campaignTitles: [] })
  const services = await renderApp({ api, path })
  await screen.findByText('Dinda')
  return { api, services }
}

/** Publishes a new campaign whose fee changes between the quote and the PIN. */
async function publishAtChangedFee() {
  const repricedDraft = { ...DRAFT, totalIdr: 110_000 }
  const api = createTestApi()
    .on('get', '/campaign-quote', { ...COST, shortfallIdr: 0 })
    .on('post', '/campaigns', repricedDraft)
    .on('put', '/campaigns/{id}', repricedDraft)
    .on('post', '/campaigns/{id}/publish', () => {
      throw new Refusal(409, 'campaign_total_changed', { totalIdr: 110_000 })
    })
  await renderApp({ api, path: '/campaign-form' })
  const values = { Title: 'Clips', Brief: 'Cut one.', 'Reward per approval': '50000', Quota: '2' }
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text)
  }
  await screen.findByText('Rp 105.000')
  await pressButton('Publish')
  await enterPin()
  await screen.findByText('The platform fee changed. The total is now Rp 110.000.')
  return api
}

describe('review', () => {
  test('a selection over the quota cannot be approved', async () => {
    await renderCampaign()
    await pressButton('Select all')
    expect(screen.getByText('The quota has room for only 2 more.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Approve 3' })).toBeDisabled()
  })

  test('a selection within the quota is approved with one PIN', async () => {
    const { api } = await renderCampaign()
    await pressButton('Select all')
    fireEvent.press(screen.getByRole('checkbox', { name: 'Raka' }))
    await pressButton('Approve 2')
    await enterPin()
    await screen.findByText('2 submissions approved.')
    expect(api.listRequests('post', '/submissions/approve')).toMatchObject([
      { body: { submissionIds: ['Dinda', 'Melati'] } },
    ])
  })

  test('offline, a preview opens and decisions are disabled', async () => {
    const { api, services } = await renderCampaign()
    await goOffline(api)
    fireEvent.press(screen.getByRole('link', { name: 'Preview the submission of Raka' }))
    expect(services.browser.openUrl).toHaveBeenCalledWith('https://video.example/Raka')
    expect(screen.getByRole('button', { name: 'Approve, Raka' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Reject, Raka' })).toBeDisabled()
  })

  test('a keystroke in the rejection reason renders only its field', async () => {
    const spy = spyOnRenders()
    await renderCampaign()
    await pressButton('Reject, Raka')
    await spy.changeText('Reason', 'T')
    expect(spy.listRenderedLabels()).toEqual(['Reason'])
  })
})

describe('form', () => {
  test('publishing sends the total that was shown', async () => {
    const api = await publishAtChangedFee()
    expect(api.listRequests('post', '/campaigns/campaign-1/publish')).toMatchObject([
      { body: { totalIdr: 105_000 } },
    ])
  })

  test('publishing again after a refusal reuses the draft', async () => {
    const api = await publishAtChangedFee()
    await pressButton('Publish')
    await waitFor(() => expect(api.listRequests('put', '/campaigns/campaign-1')).toHaveLength(1))
    expect(api.listRequests('post', '/campaigns')).toHaveLength(1)
  })

  test('a draft that was published on another device opens without the form', async () => {
    await renderCampaign(`/campaign-form/${CAMPAIGN.id}`)
    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull()
  })

  test.each(['Reward per approval', 'Quota'])(
    'a keystroke in %s updates the quote, and renders no other field or the screen',
    async (label) => {
      const spy = spyOnRenders()
      const api = createTestApi()
        .on('get', '/campaigns/{id}', DRAFT)
        .on('get', '/campaign-quote', { ...COST, shortfallIdr: 0 })
      await renderApp({ api, path: `/campaign-form/${DRAFT.id}` })
      await screen.findByText('Rp 105.000')
      api.on('get', '/campaign-quote', ({ query }) => ({ ...COST, ...query, shortfallIdr: 1000 }))

      await spy.changeText(label, '5000')

      await screen.findByText('Your balance is Rp 1.000 short.')
      expect(spy.listRenderedLabels()).toEqual([label])
    },
  )
})
