import { randomUUID } from 'node:crypto'
import { expect, test } from '../support/fixtures'

test('an owner creates, edits and cancels an event', async ({ app, page, backend }) => {
  await app.openAs(await backend.createAgency(), '/events')
  await app.getButton('New event').click()
  await app.getField('Name').fill('Weekend Sprint')
  await app.getField('Starts').fill('2090-05-01T19:00')
  await app.getField('Ends').fill('2090-05-01T18:00')
  await app.getField('Prize').fill('Ring light')
  await app.getButton('Add a prize').click()
  await app.getField('Prize').last().fill('Tripod')
  await app.getField('Rank').last().fill('1')
  await app.getButton('Create event').click()
  await expect(app.getText('The end must be after the start.')).toBeVisible()
  await expect(app.getText('Already used.')).toBeVisible()

  await app.getField('Ends').fill('2090-05-03T22:00')
  await app.getField('Rank').last().fill('2')
  await app.getButton('Create event').click()
  await expect(app.getText('Starts in')).toBeVisible()
  await expect(app.getText('Tripod')).toBeVisible()

  await app.getButton('Edit event').click()
  await app.getField('Name').fill('May Sprint')
  await app.getButton('Save changes').click()
  await expect(page.getByRole('heading', { name: 'May Sprint' })).toBeVisible()

  await app.getButton('Cancel event').click()
  await app.getButton('Yes, cancel it').click()
  await expect(app.getText('Nothing coming up')).toBeVisible()
})

test('a leaderboard moves live and freezes at the end', async ({ app, page, backend }) => {
  await page.clock.install()
  const account = await backend.createAgency()
  const creatorIds: Record<string, string> = {}
  for (const name of ['Dinda', 'Raka', 'Melati', 'Gilang', 'Nadia']) {
    creatorIds[name] = await backend.createCreator(account, name, name)
  }
  const endAt = new Date(Date.now() + 3_600_000).toISOString()
  const { id, startAt } = await backend.callAsOwner(account, 'POST', '/events', {
    name: 'Flash Battle',
    metric: 'diamonds',
    startAt: new Date(),
    endAt,
    prizes: [{ rank: 1, prize: 'Ring light' }],
  })
  const postDiamonds = (diamondsByName: Record<string, number>): Promise<unknown> =>
    backend.callPlatform('POST', '/live-activities', {
      activities: Object.entries(diamondsByName).map(([name, diamonds]) => ({
        id: randomUUID(),
        creatorId: creatorIds[name],
        occurredAt: startAt,
        diamonds,
      })),
    })
  await app.openAs(account, `/events/${id}`)
  await expect(app.getText('Creators appear here as soon as they go live.')).toBeVisible()

  await postDiamonds({ Dinda: 500, Raka: 400, Melati: 300, Gilang: 200, Nadia: 100 })
  await expect(app.getButton(/^Rank 5, Nadia, 100/)).toBeVisible()
  await postDiamonds({ Nadia: 150, Raka: 200 })
  await expect(app.getButton('Rank 4, Nadia, 250, up 1')).toBeVisible()
  await expect(app.getButton('Rank 1, Raka, 600, Ring light')).toBeVisible()
  const getTop = async (name: RegExp): Promise<number> =>
    (await app.getButton(name).boundingBox())?.y ?? NaN
  await expect
    .poll(async () => (await getTop(/Gilang/)) - (await getTop(/Nadia/)))
    .toBeGreaterThan(55)

  await backend.runSimulatorAction('set-clock', { instant: endAt })
  await postDiamonds({ Dinda: 9000 })
  await page.clock.fastForward('01:01')
  await expect(app.getText('Raka won. These results are final.')).toBeVisible()
  await expect(app.getButton('Rank 2, Dinda, 500')).toBeVisible()
})
