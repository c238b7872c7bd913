import { useEffect, useState } from 'react'
import { accountApi } from '@/api/account'
import { ApiError, toApiError } from '@/api/errors'
import { sendRequest } from '@/api/http'
import { sendPendingWrite } from '@/session/write-outcome'
import { savePendingWrite, type PendingWrite } from '@/stores/pending-writes'
import type { PinPrompt } from '@/stores/pin-prompt'

const RETRY_DELAY_MS = 2000

type Attempt = { write: PendingWrite; pinToken: string }

export type AuthorisationState =
  | { phase: 'entering'; error?: ApiError }
  | { phase: 'sending'; attempt?: Attempt }
  | { phase: 'unknown'; attempt: Attempt }

/** Verifies the PIN, sends the prompt's request, and repeats it under one key until it has an outcome. */
export function usePinAuthorisation(prompt: PinPrompt): {
  state: AuthorisationState
  submitPin: (pin: string) => Promise<void>
} {
  const [state, setState] = useState<AuthorisationState>({ phase: 'entering' })

  async function submitPin(pin: string): Promise<void> {
    setState({ phase: 'sending' })
    try {
      const { pinToken } = await sendRequest(accountApi.verifyPin(pin, prompt.request))
      const write = await savePendingWrite(
        prompt.request,
        prompt.summary.title,
        prompt.onLateSuccess,
      )
      setState({ phase: 'sending', attempt: { write, pinToken } })
    } catch (error) {
      setState({ phase: 'entering', error: toApiError(error) })
    }
  }

  useEffect(() => {
    if (state.phase === 'entering' || !state.attempt) return
    const { attempt } = state
    const controller = new AbortController()
    const timer = setTimeout(
      () => void sendAttempt(prompt, attempt, controller.signal).then(setState),
      state.phase === 'unknown' ? RETRY_DELAY_MS : 0,
    )
    // A closed sheet cannot report the outcome. `watchPendingWrites` then does.
    return () => {
      clearTimeout(timer)
      controller.abort()
    }
  }, [prompt, state])

  return { state, submitPin }
}

/** Settles `prompt` if the outcome is final, and returns the next state. */
async function sendAttempt(
  prompt: PinPrompt,
  attempt: Attempt,
  signal: AbortSignal,
): Promise<AuthorisationState> {
  const outcome = await sendPendingWrite(attempt.write, attempt.pinToken, signal)
  switch (outcome.status) {
    case 'unknown':
      return { phase: 'unknown', attempt }
    case 'notApplied':
      return { phase: 'entering', error: new ApiError(403, 'pin_required') }
    case 'refused':
      if (outcome.error.code === 'pin_locked') return { phase: 'entering', error: outcome.error }
      prompt.reject(outcome.error)
      return { phase: 'sending' }
    case 'succeeded':
      prompt.resolve(outcome.result)
      return { phase: 'sending' }
  }
}
