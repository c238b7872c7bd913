import { randomUUID } from 'node:crypto'
import type { AppDriver } from '../support/app-driver'
import { expect, test } from '../support/fixtures'
import { chooseReportFile, createCsv } from '../support/reports'

// At Rp 75 per diamond and 20% commission, a creator keeps Rp 60 per diamond, plus the bonus.
const LEVELS = [
  { Diamonds: '10000', Hours: '20', Bonus: '200000' },
  { Diamonds: '50000', Hours: '40', Bonus: '1000000' },
]
const UNCHANGED_ROWS = ['dinda,60000,50,20', 'raka,12000,25,12']
const FIRST_REPORT = createCsv(...UNCHANGED_ROWS, 'melati,9000,30,10', 'gilang,-4000,10,5')
const CORRECTED_REPORT = createCsv(...UNCHANGED_ROWS, 'melati,11000,30,10', 'gilang,4000,10,5')

/** Pays the amount in the open top-up form and returns to the screen that led to it. */
async function completeTopUp(app: AppDriver): Promise<void> {
  const popup = app.page.waitForEvent('popup')
  await app.confirmWithPin('Continue to payment')
  const checkout = await popup
  await checkout.getByRole('button', { name: 'Pay', exact: true }).click()
  await expect(app.getText('Payment received. It is in your balance.')).toBeVisible()
  await checkout.close()
  await app.getButton('Done').click()
}

test('a new owner does a month of work through the screens', async ({ app, page, backend }) => {
  test.setTimeout(300_000)
  const account = await backend.createAgency({ hasPin: false })
  const findId = async (listPath: string): Promise<string> =>
    (await backend.callAsOwner(account, 'GET', listPath)).items[0].id
  const findCreatorId = (handle: string): Promise<string> => findId(`/creators?search=${handle}`)

  await test.step('sign in and set the PIN', async () => {
    await app.open()
    await app.signIn(account.email)
    await app.enterPin()
    await app.enterPin()
    await expect(app.getButton('Import your first report')).toBeVisible()
  })

  await test.step('set the bonus levels', async () => {
    await app.getButton(/^Set your bonus levels/).click()
    for (const [index, fields] of LEVELS.entries()) {
      await app.getButton(/^Add (the first|a) level$/).click()
      for (const [name, value] of Object.entries(fields)) {
        await app.getField(`${name}, level ${index + 1}`).fill(value)
      }
    }
    await app.confirmWithPin('Save levels')
    await expect(app.getButton('Import your first report')).toBeVisible()
    await expect(app.getButton(/^Set your bonus levels/)).toBeHidden()
  })

  await test.step('import the first report and add its creators', async () => {
    await app.getButton('Import your first report').click()
    await chooseReportFile(app, FIRST_REPORT)
    await app.getButton('Add all').click()
    await expect(app.getField('Net to 3 creators, Rp 6.060.000')).toBeVisible()
    await expect(app.getText(/Diamonds in B5 can't be negative/)).toBeVisible()
    await app.getButton('Confirm and calculate').click()
    await app.getButton('Import and calculate').click()
    await expect(app.getField('Net to creators, Rp 6.060.000')).toBeVisible()
    await expect(app.getField('Royalty, Rp 6.075.000')).toBeVisible()
    await expect(app.getField('Bonuses, Rp 1.200.000')).toBeVisible()
    await expect(app.getText('Rp 1.215.000')).toBeVisible()
  })

  await test.step('cut a bonus', async () => {
    await app.getButton(/^raka, Level 1/).click()
    await app.getButton('Cut bonus').click()
    await app.getField('Amount').fill('50000')
    await app.getField('Reason').fill('Missed two shows')
    await app.confirmWithPin('Confirm cut')
    await expect(app.getField('Net, Rp 870.000')).toBeVisible()
    await app.getButton('Back').click()
    await expect(app.getField('Net to creators, Rp 6.010.000')).toBeVisible()
  })

  await test.step('top up and pay the bonuses', async () => {
    await app.getButton('Pay bonuses').click()
    await expect(app.getText('Your balance is Rp 1.150.000 short.')).toBeVisible()
    await app.getButton('Top up').click()
    await page.getByRole('radio', { name: 'Rp 5.000.000' }).click()
    await completeTopUp(app)
    await expect(app.getField('Balance after, Rp 3.850.000')).toBeVisible()
    await app.confirmWithPin('Pay Rp 1.150.000')
    await app.openMenuItem('Withdrawals')
    await page.getByRole('tab', { name: 'Approved' }).click()
    await expect(app.getButton(/^raka, .*Rp 150\.000/)).toBeVisible()
    await app.openMenuItem('Home')
    await expect(app.getText('Rp 3.850.000')).toBeVisible()
  })

  await test.step('approve one withdrawal and reject another', async () => {
    for (const [handle, amountIdr] of Object.entries({ dinda: 2_000_000, melati: 600_000 })) {
      const request = { creatorId: await findCreatorId(handle), amountIdr, bankLabel: 'BCA 4471' }
      await backend.callPlatform('PUT', `/withdrawals/${randomUUID()}`, request)
    }
    await app.getButton(/^2 withdrawals waiting/).click()
    await expect(app.getText('Available Rp 3.600.000')).toBeVisible()
    await expect(app.getText('More than the Rp 540.000 available')).toBeVisible()
    await app.confirmWithPin('Approve Rp 2.000.000 for dinda')
    await app.getButton('Reject Rp 600.000 for melati').click()
    await page.getByRole('radio', { name: 'More than is available' }).click()
    await app.confirmWithPin('Reject withdrawal')
    await expect(app.getText('No requests waiting')).toBeVisible()
    await app.openMenuItem('Home')
    await expect(app.getText('Rp 1.850.000')).toBeVisible()
  })

  await test.step('re-import a corrected file and pay only the new bonus', async () => {
    await app.getButton('Import report').click()
    await chooseReportFile(app, CORRECTED_REPORT)
    await expect(app.getField('Net to 4 creators, Rp 6.570.000')).toBeVisible()
    await app.getButton('Review changes').click()
    await expect(app.getField('Difference, +Rp 560.000')).toBeVisible()
    await app.getButton('Replace and calculate').click()
    await expect(app.getField('Net to creators, Rp 6.570.000')).toBeVisible()
    await expect(app.getField('Deductions, −Rp 50.000')).toBeVisible()
    await app.getButton('Pay bonuses').click()
    await expect(app.getField('Balance after, Rp 1.650.000')).toBeVisible()
    await app.confirmWithPin('Pay Rp 200.000')
  })

  await test.step('publish a campaign, topping up from its form', async () => {
    await app.openMenuItem('Campaigns')
    await app.getButton('New campaign').click()
    await app.getField('Title').fill('Best moments')
    await app.getField('Brief').fill('Cut a 30-second highlight and tag us.')
    await app.getField('Reward per approval').fill('50000')
    await app.getField('Quota').fill('40')
    await expect(app.getText('Your balance is Rp 450.000 short.')).toBeVisible()
    await app.getButton('Top up').click()
    await completeTopUp(app)
    await expect(app.getField('Title')).toHaveValue('Best moments')
    await expect(app.getField('Total held, Rp 2.100.000')).toBeVisible()
    await app.confirmWithPin('Publish')
    await expect(app.getText('0 of 40 approved')).toBeVisible()
  })

  await test.step('review its submissions and close it with a refund', async () => {
    const campaignId = await findId('/campaigns')
    for (const handle of ['dinda', 'raka', 'melati']) {
      await backend.callPlatform('PUT', `/submissions/${randomUUID()}`, {
        campaignId,
        creatorId: await findCreatorId(handle),
        contentUrl: `https://video.example/${handle}`,
      })
    }
    await expect(page.getByRole('checkbox')).toHaveCount(3)
    await app.getButton('Reject, raka').click()
    await app.getField('Reason').fill('Too short')
    await app.getButton('Reject').click()
    await expect(page.getByRole('checkbox')).toHaveCount(2)
    await app.getButton('Select all').click()
    await app.confirmWithPin('Approve 2')
    await app.confirmWithPin('Close campaign')
    await expect(app.getField('Refunded, Rp 1.900.000')).toBeVisible()
    await app.getButton('Back').click()
  })

  await test.step('run a promotion', async () => {
    await app.openMenuItem('Promotions')
    await app.getButton('New promotion').click()
    await app.getField('Title').fill('Open audition')
    await app.getButton('Generate with AI').click()
    await expect(app.getButton('Regenerate')).toBeEnabled()
    await app.getField('Target link').fill('https://example.com/audition')
    await expect(app.getField('Total for 7 days, Rp 700.000')).toBeVisible()
    await app.confirmWithPin('Submit for review')
    await expect(app.getText('In review')).toBeVisible()
    const decisionPath = `/promotions/${await findId('/promotions')}/decision`
    await backend.callPlatform('PUT', decisionPath, { status: 'approved' })
    await expect(app.getText('All platform users can see this banner now.')).toBeVisible()
    await app.getButton('Back').click()
  })

  await test.step('run an event', async () => {
    await app.openMenuItem('Events')
    await app.getButton('New event').click()
    await app.getField('Name').fill('Weekend Sprint')
    await app.getField('Starts').fill('2090-05-01T19:00')
    await app.getField('Ends').fill('2090-05-03T22:00')
    await app.getField('Prize').fill('Ring light')
    await app.getButton('Create event').click()
    await app.getButton('Back').click()
    await app.getButton(/^Weekend Sprint/).click()
    await app.getButton('Edit event').click()
    await app.getField('Starts').fill('2026-01-01T00:00')
    await app.getButton('Save changes').click()
    await expect(app.getText('Creators appear here as soon as they go live.')).toBeVisible()
    const activity = { id: randomUUID(), occurredAt: new Date(), diamonds: 1500 }
    await backend.callPlatform('POST', '/live-activities', {
      activities: [{ ...activity, creatorId: await findCreatorId('melati') }],
    })
    await expect(app.getButton('Rank 1, melati, 1.500, Ring light')).toBeVisible()
    await app.getButton('Back').click()
  })

  await test.step('find the month in the wallet', async () => {
    await app.openMenuItem('Wallet')
    await expect(app.getText('Rp 1.200.000')).toBeVisible()
    await expect(app.getText('Owed to creators Rp 3.220.000')).toBeVisible()
    for (const amount of ['−Rp 700.000', '+Rp 1.900.000', '−Rp 2.100.000', '+Rp 450.000']) {
      await expect(app.getText(amount)).toBeVisible()
    }
  })
})
