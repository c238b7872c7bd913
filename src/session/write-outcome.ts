import i18next from 'i18next'
import { describeError, toApiError, type ApiError } from '@/api/errors'
import { sendRequest } from '@/api/http'
import { invalidateQueries } from '@/api/query-client'
import { showToast, type ToastOptions } from '@/lib/toast'
import { listPendingWrites, removePendingWrite, type PendingWrite } from '@/stores/pending-writes'

/** The server's 2 minutes, plus a margin. Until then, a delayed request could still be applied. */
const PIN_TOKEN_LIFETIME_MS = 130_000
const CHECK_INTERVAL_MS = 10_000

export type WriteOutcome =
  | { status: 'succeeded'; result: unknown }
  | { status: 'refused'; error: ApiError }
  | { status: 'notApplied' }
  | { status: 'unknown' }

/**
 * Sends `write` under its idempotency key. Without `pinToken` it can only read the stored outcome.
 * The write stays pending for as long as its outcome is unknown. Abort `signal` once the caller can
 * no longer report the outcome, which leaves the write pending for the next check.
 */
export async function sendPendingWrite(
  write: PendingWrite,
  pinToken?: string,
  signal?: AbortSignal,
): Promise<WriteOutcome> {
  const headers = {
    'Idempotency-Key': write.idempotencyKey,
    ...(pinToken && { 'X-Pin-Token': pinToken }),
  }
  // Without a token, `pin_required` is final only once the earlier token has expired.
  const isFinal = pinToken !== undefined || Date.now() - write.authorisedAt > PIN_TOKEN_LIFETIME_MS
  const outcome = await sendRequest(write.request, { headers, signal }).then(
    (result): WriteOutcome => ({ status: 'succeeded', result }),
    (error: unknown) => classifyFailure(toApiError(error), isFinal),
  )
  if (outcome.status !== 'unknown') removePendingWrite(write)
  return outcome
}

function classifyFailure(error: ApiError, isFinal: boolean): WriteOutcome {
  // These statuses come before the server looks the key up, so they say nothing about the write.
  if (!error.isRefusal || [401, 408, 429].includes(error.status)) return { status: 'unknown' }
  if (error.code === 'pin_required') return { status: isFinal ? 'notApplied' : 'unknown' }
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
export async function checkPendingWrites(signal?: AbortSignal): Promise<void> {
  for (const write of listPendingWrites()) {
    const outcome = await sendPendingWrite(write, undefined, signal)
    if (outcome.status === 'unknown') continue
    if (outcome.status === 'succeeded') write.onLateSuccess?.(outcome.result)
    showToast(describeOutcome(write.title, outcome))
    void invalidateQueries()
  }
}

/** Repeats `checkPendingWrites`, never two at once, until the returned function is called. */
export function watchPendingWrites(): () => void {
  const controller = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined

  async function runCheck(): Promise<void> {
    await checkPendingWrites(controller.signal)
    if (!controller.signal.aborted) timer = setTimeout(runCheck, CHECK_INTERVAL_MS)
  }

  void runCheck()
  return () => {
    controller.abort()
    clearTimeout(timer)
  }
}
