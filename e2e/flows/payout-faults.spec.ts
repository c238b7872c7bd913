import type { AppDriver } from '../support/app-driver'
import type { Backend } from '../support/backend'
import { expect, test } from '../support/fixtures'
import { BALANCE_IDR, createPayoutAgency, MONTH, type PayoutAgency } from '../support/payouts'

const AMOUNT_IDR = 500_000
const APPROVE_BUTTON = 'Approve Rp 500.000 for Andini Putri'
const UNKNOWN_OUTCOME = 'Outcome not known yet'
const APPROVED_TOAST = 'Approved Rp 500.000 for Andini Putri.'

let agency: PayoutAgency
let withdrawalId: string

test.beforeEach(async ({ app, backend }) => {
  agency = await createPayoutAgency(backend)
  withdrawalId = await agency.requestWithdrawal(AMOUNT_IDR)
  await app.openAs(agency.account, `/withdrawals/${withdrawalId}`)
})

async function approveWithFault(
  app: AppDriver,
  backend: Backend,
  fault: Record<string, string>,
): Promise<void> {
  await app.getButton(APPROVE_BUTTON).click()
  await backend.runSimulatorAction('set-fault', { match: '/approve', ...fault })
  await app.enterPin()
}

const clearFault = (backend: Backend): Promise<unknown> =>
  backend.runSimulatorAction('set-fault', { kind: 'none' })

async function expectPendingAndNotDebited(): Promise<void> {
  expect([await agency.getStatus(withdrawalId), await agency.getBalance()]).toEqual([
    'pending',
    BALANCE_IDR,
  ])
}

async function expectApprovedOnce(app: AppDriver, backend: Backend): Promise<void> {
  await expect(app.getText('The platform is transferring it')).toBeVisible()
  expect(await agency.getBalance()).toBe(BALANCE_IDR - AMOUNT_IDR)
  const { items } = await backend.callAsOwner(agency.account, 'GET', '/audit-entries')
  expect(
    items.filter(({ action }: { action: string }) => action === 'withdrawal_approved'),
  ).toHaveLength(1)
}

test('a 401 while approving returns to the same withdrawal and resubmits nothing', async ({
  app,
  page,
  backend,
}) => {
  await approveWithFault(app, backend, { kind: '401', count: '1' })
  const outcomeCheck = page.waitForResponse(
    (response) => response.url().endsWith('/approve') && response.status() === 403,
  )
  await app.signIn(agency.account.email)
  await outcomeCheck
  await expect(app.getText('Waiting for your decision')).toBeVisible()
  await expectPendingAndNotDebited()

  await app.getButton(APPROVE_BUTTON).click()
  await app.enterPin()
  await expectApprovedOnce(app, backend)
})

test('a 401 while rejecting keeps the typed reason', async ({ app, backend }) => {
  await app.getButton(/^Reject Rp /).click()
  await app.getField('Reason').fill('Use your own account')
  await app.getButton('Reject withdrawal').click()
  await backend.runSimulatorAction('set-fault', { kind: '401', match: '/reject', count: '1' })
  await app.enterPin()
  await app.signIn(agency.account.email)
  await expect(app.getField('Reason')).toHaveValue('Use your own account')
  await expectPendingAndNotDebited()

  await app.getButton('Reject withdrawal').click()
  await app.enterPin()
  await expect(app.getText('Rejected the request from Andini Putri.')).toBeVisible()
})

test('a 423 while approving shows the lock and debits nothing', async ({ app, backend }) => {
  await approveWithFault(app, backend, { kind: '423' })
  await expect(app.getText(/^PIN entry is locked/)).toBeVisible()
  await expectPendingAndNotDebited()
})

test('a 500 while approving shows an unknown outcome until the server answers', async ({
  app,
  backend,
}) => {
  await approveWithFault(app, backend, { kind: '500' })
  await expect(app.getText(UNKNOWN_OUTCOME)).toBeVisible()
  await expectPendingAndNotDebited()
  await clearFault(backend)
  await expect(app.getText(APPROVED_TOAST)).toBeVisible()
  await expectApprovedOnce(app, backend)
})

test('an approval that is delayed past the timeout is applied once', async ({ app, backend }) => {
  await approveWithFault(app, backend, { kind: 'delay', delayMs: '16000', count: '1' })
  await expect(app.getText(UNKNOWN_OUTCOME)).toBeVisible({ timeout: 30_000 })
  await expect(app.getText(APPROVED_TOAST)).toBeVisible()
  await expectApprovedOnce(app, backend)
})

test('a dropped response is resolved to the stored outcome', async ({ app, backend }) => {
  await approveWithFault(app, backend, { kind: 'drop-response' })
  await expect(app.getText(UNKNOWN_OUTCOME)).toBeVisible()
  await clearFault(backend)
  await expect(app.getText(APPROVED_TOAST)).toBeVisible()
  await expectApprovedOnce(app, backend)
})

test('a dropped response is resolved after a restart', async ({ app, page, backend }) => {
  await approveWithFault(app, backend, { kind: 'drop-response' })
  await expect(app.getText(UNKNOWN_OUTCOME)).toBeVisible()
  await page.goto('about:blank')
  await clearFault(backend)
  await app.open(`/withdrawals/${withdrawalId}`)
  await expect(app.getText('“Approve withdrawal” went through.')).toBeVisible()
  await expectApprovedOnce(app, backend)
})

test('a cut that is confirmed after the owner left the PIN sheet closes its form', async ({
  app,
  backend,
}) => {
  await app.open(`/recap/${MONTH}/creators/${agency.andiniId}`)
  await app.getButton('Cut bonus').click()
  await app.getField('Amount').fill('50000')
  await app.getField('Reason').fill('Missed two shows')
  await app.getButton('Confirm cut').click()
  await backend.runSimulatorAction('set-fault', {
    kind: 'drop-response',
    match: 'POST /violations',
  })
  await app.enterPin()
  await app.getButton('Tell me when you know').click()
  await clearFault(backend)
  await expect(app.getText('“Cut bonus” went through.')).toBeVisible()
  await expect(app.getButton('Confirm cut')).toBeHidden()
  await expect(app.getText('Rp 870.000').first()).toBeVisible()
})
