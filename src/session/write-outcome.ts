import i18next from 'i18next'
import { describeError, toApiError, type ApiError } from '@/api/errors'
import { sendRequest } from '@/api/http'
import { invalidateQueries } from '@/api/query-client'
import { showToast, type ToastOptions } from '@/lib/toast'
import { listPendingWrites, removePendingWrite, type PendingWrite } from '@/stores/pending-writes'

/** The server's 2 minutes, plus a margin. Until then, a delayed request could still be applied. */
const PIN_TOKEN_LIFETIME_MS = 130_000

export type WriteOutcome =
  | { status: 'succeeded'; result: unknown }
  | { status: 'refused'; error: ApiError }
  | { status: 'notApplied' }
  | { status: 'unknown' }

/**
 * Sends `write` under its idempotency key. Without `pinToken` it can only read the stored outcome.
 * The write stays pending for as long as its outcome is unknown.
 */
export async function sendPendingWrite(
  write: PendingWrite,
  pinToken?: string,
): Promise<WriteOutcome> {
  const headers = {
    'Idempotency-Key': write.idempotencyKey,
    ...(pinToken && { 'X-Pin-Token': pinToken }),
  }
  const isTokenSpent =
    pinToken !== undefined || Date.now() - write.authorisedAt > PIN_TOKEN_LIFETIME_MS
  const outcome = await sendRequest(write.request, { headers }).then(
    (result): WriteOutcome => ({ status: 'succeeded', result }),
    (error: unknown) => classifyFailure(toApiError(error), isTokenSpent),
  )
  if (outcome.status !== 'unknown') removePendingWrite(write)
  return outcome
}

function classifyFailure(error: ApiError, isTokenSpent: boolean): WriteOutcome {
  // These statuses come before the server looks the key up, so they say nothing about the write.
  if (!error.isRefusal || [401, 408, 429].includes(error.status)) return { status: 'unknown' }
  if (error.code === 'pin_required') return { status: isTokenSpent ? 'notApplied' : 'unknown' }
  return { status: 'refused', error }
}

function describeOutcome(title: string, outcome: WriteOutcome): ToastOptions {
  if (outcome.status === 'succeeded') {
    return { tone: 'info', message: i18next.t('pin.outcome.succeeded', { title }) }
  }
  const reason = outcome.status === 'refused' ? ` ${describeError(outcome.error)}` : ''
  return { tone: 'error', message: i18next.t('pin.outcome.notApplied', { title }) + reason }
}

/** Asks the server about each pending write and tells the owner the outcomes. It resubmits nothing. */
export async function checkPendingWrites(): Promise<void> {
  for (const write of listPendingWrites()) {
    const outcome = await sendPendingWrite(write)
    if (outcome.status === 'unknown') continue
    if (outcome.status === 'succeeded') write.onLateSuccess?.(outcome.result)
    showToast(describeOutcome(write.title, outcome))
    void invalidateQueries()
  }
}
