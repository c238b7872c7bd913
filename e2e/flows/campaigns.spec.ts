import { randomUUID } from 'node:crypto'
import type { AppDriver } from '../support/app-driver'
import type { Account, Backend } from '../support/backend'
import { expect, test } from '../support/fixtures'

const TITLE = 'Best moments'

async function fillCampaignForm(app: AppDriver, quota: string): Promise<void> {
  await app.getButton('New campaign').click()
  await app.getField('Title').fill(TITLE)
  await app.getField('Brief').fill('Cut a 30-second highlight and tag us.')
  await app.getField('Reward per approval').fill('50000')
  await app.getField('Quota').fill(quota)
}

async function sendSubmission(
  backend: Backend,
  owner: Account,
  campaignId: string,
  name: string,
): Promise<string> {
  const id = randomUUID()
  const creatorId = await backend.createCreator(owner, name.toLowerCase(), name)
  const contentUrl = `https://video.example/${id}`
  await backend.callPlatform('PUT', `/submissions/${id}`, { campaignId, creatorId, contentUrl })
  return id
}

const getBalance = async (backend: Backend, owner: Account): Promise<number> =>
  (await backend.callAsOwner(owner, 'GET', '/wallet')).balanceIdr

test('acceptance 7: the total is shown, and an insufficient balance blocks publishing', async ({
  app,
  backend,
}) => {
  await app.openAs(await backend.createAgency({ balanceIdr: 1_000_000 }), '/campaigns')
  await fillCampaignForm(app, '30')
  for (const amount of ['Rp 1.500.000', 'Rp 75.000', 'Rp 1.575.000']) {
    await expect(app.getText(amount)).toBeVisible()
  }
  await expect(app.getText('Your balance is Rp 575.000 short.')).toBeVisible()
  await expect(app.getButton('Publish')).toBeDisabled()
})

test('acceptance 8: a second approval on quota 1 is refused', async ({ app, backend, page }) => {
  const owner = await backend.createAgency({ balanceIdr: 1_000_000 })
  const { id, totalIdr } = await backend.callAsOwner(owner, 'POST', '/campaigns', {
    type: 'story',
    title: TITLE,
    brief: 'Post a story.',
    rewardIdr: 50_000,
    quota: 1,
    deadline: new Date(Date.now() + 86_400_000),
  })
  await backend.callWithPin(owner, 'POST', `/campaigns/${id}/publish`, { totalIdr })
  const firstId = await sendSubmission(backend, owner, id, 'Dinda')
  await sendSubmission(backend, owner, id, 'Raka')
  await app.openAs(owner, `/campaigns/${id}`)

  // The first approval comes from another device, so that the server has to refuse the second.
  await app.getButton('Approve, Raka').click()
  await backend.callWithPin(owner, 'POST', '/submissions/approve', { submissionIds: [firstId] })
  const refusal = page.waitForResponse((response) => response.status() === 409)
  await app.enterPin()
  expect(await (await refusal).json()).toMatchObject({ code: 'quota_reached' })
  await expect(app.getText('1 of 1 approved')).toBeVisible()
  await expect(app.getText('The quota is reached. No more can be approved.').first()).toBeVisible()
  await expect(app.getButton('Approve, Raka')).toBeDisabled()
})

test('a draft is published, reviewed and closed with a refund', async ({ app, backend, page }) => {
  const owner = await backend.createAgency({ balanceIdr: 1_000_000 })
  await app.openAs(owner, '/campaigns')
  await fillCampaignForm(app, '4')
  await app.getButton('Save draft').click()
  await app.getButton(/^Best moments/).click()
  await app.getField('Quota').fill('5')
  await expect(app.getText('Rp 262.500')).toBeVisible()
  await app.getButton('Publish').click()
  await app.enterPin()
  await expect(app.getText('0 of 5 approved')).toBeVisible()
  expect(await getBalance(backend, owner)).toBe(737_500)

  const { items } = await backend.callAsOwner(owner, 'GET', '/campaigns')
  for (const name of ['Dinda', 'Raka', 'Melati']) {
    await sendSubmission(backend, owner, items[0].id, name)
  }
  await app.openAs(owner, `/campaigns/${items[0].id}`)
  await app.getButton('Reject, Dinda').click()
  await app.getField('Reason').fill('Too short')
  await app.getButton('Reject').click()
  await expect(page.getByRole('checkbox')).toHaveCount(2)
  await app.getButton('Select all').click()
  await app.getButton('Approve 2').click()
  await app.enterPin()

  await app.getButton('Close campaign').click()
  await app.enterPin()
  await expect(app.getText('Campaign closed. Rp 150.000 is back in your balance.')).toBeVisible()
  await expect(app.getField('Refunded, Rp 150.000')).toBeVisible()
  expect(await getBalance(backend, owner)).toBe(887_500)
})

test('a draft is deleted after a confirmation', async ({ app, backend }) => {
  await app.openAs(await backend.createAgency(), '/campaigns')
  await fillCampaignForm(app, '4')
  await app.getButton('Save draft').click()
  await app.getButton(/^Best moments/).click()
  await app.getButton('Delete draft').click()
  await app.getButton('Delete').click()
  await expect(app.getText('No drafts')).toBeVisible()
})

test("a banner starts from the campaign's title", async ({ app, demoOwner }) => {
  await app.openAs(demoOwner, '/campaigns')
  await app.getButton(/^Kopi Senja on stream/).click()
  await app.getButton('Make a banner').click()
  await expect(app.getField('Title')).toHaveValue('Kopi Senja on stream')
})
