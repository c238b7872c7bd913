import { useMutation } from '@tanstack/react-query'
import i18next from 'i18next'
import { useEffect, useRef, type RefObject } from 'react'
import { Keyboard } from 'react-native'
import { ApiError, describeError, toApiError } from '@/api/errors'
import { sendRequest, type SendOptions } from '@/api/http'
import { invalidateQueries } from '@/api/query-client'
import type { ApiRequest } from '@/api/request'
import { playHaptic } from '@/lib/haptics'
import { hideToast, showToast } from '@/lib/toast'
import { useConnectivityStore } from '@/stores/connectivity'
import {
  closePinPrompt,
  openPinPrompt,
  usePinPromptStore,
  type PinSummary,
} from '@/stores/pin-prompt'

export type WriteOptions<Input, Result> = {
  request: (input: Input) => ApiRequest<Result>
  /** Makes this a PIN action, unless it returns `undefined` for the input. */
  pin?: (input: Input) => PinSummary | undefined
  /** An upload's progress callback and abort signal. */
  sendOptions?: (input: Input) => SendOptions
  successMessage?: (result: Result, input: Input) => string
  /** Skipped once the component has unmounted, so that it cannot close another screen. */
  onSuccess?: (result: Result, input: Input) => void | Promise<void>
  /** Set if the caller shows `errorMessage` itself, as a sheet must. Otherwise errors are toasts. */
  showsErrorInline?: boolean
  /** The path prefixes of the queries that the write changes. The default is all of them. */
  invalidates?: string[]
}

export type Write<Input, Result = unknown> = {
  submit: (input: Input) => void
  isPending: boolean
  /** The input of the latest submission, to tell which row is pending. */
  input: Input | undefined
  result: Result | undefined
  error: ApiError | null
  errorMessage: string | undefined
  reset: () => void
}

/** The owner has already seen these: they cancelled, or the sign-in screen has opened. */
const isSilentError = (error: ApiError): boolean =>
  ['cancelled', 'unauthenticated'].includes(error.code)

async function performWrite<Input, Result>(
  options: WriteOptions<Input, Result>,
  input: Input,
  isMounted: RefObject<boolean>,
): Promise<Result> {
  if (useConnectivityStore.getState().isOffline) throw new ApiError(0, 'offline')
  const request = options.request(input)
  const pinSummary = options.pin?.(input)
  async function handleSuccess(result: Result): Promise<Result> {
    if (isMounted.current) await options.onSuccess?.(result, input)
    return result
  }
  if (!pinSummary) return handleSuccess(await sendRequest(request, options.sendOptions?.(input)))

  // Two buttons can be pressed before the sheet covers them. The first keeps the sheet.
  if (usePinPromptStore.getState().prompt) throw new ApiError(0, 'cancelled')
  Keyboard.dismiss()
  hideToast()
  return openPinPrompt(request, pinSummary, handleSuccess)
    .then(handleSuccess)
    .finally(closePinPrompt)
}

/** Every write goes through this hook, which applies the offline lock, the PIN and error messages. */
export function useWrite<Input = void, Result = unknown>(
  options: WriteOptions<Input, Result>,
): Write<Input, Result> {
  // Two taps can land before the render that disables the button.
  const isSubmitting = useRef(false)
  const isMounted = useRef(true)

  useEffect(() => {
    isMounted.current = true
    return () => {
      isMounted.current = false
    }
  }, [])

  const mutation = useMutation({
    mutationFn: (input: Input) => performWrite(options, input, isMounted),
    onSuccess(result, input) {
      if (!options.successMessage) return
      playHaptic('success')
      showToast({ tone: 'success', message: options.successMessage(result, input) })
    },
    onError(cause, input) {
      const error = toApiError(cause)
      if (options.showsErrorInline || isSilentError(error)) return
      const retryAction = { label: i18next.t('common.retry'), onPress: () => submit(input) }
      showToast({
        tone: 'error',
        message: describeError(error),
        action: error.code === 'timeout' ? retryAction : undefined,
      })
    },
    onSettled(_result, error) {
      isSubmitting.current = false
      // A refusal often means that the screen was out of date, so it refetches too.
      if (error && toApiError(error).status === 401) return
      for (const pathPrefix of options.invalidates ?? ['/']) void invalidateQueries(pathPrefix)
    },
  })

  function submit(input: Input): void {
    if (isSubmitting.current) return
    isSubmitting.current = true
    mutation.mutate(input)
  }

  const error = mutation.error && toApiError(mutation.error)
  return {
    submit,
    isPending: mutation.isPending,
    input: mutation.variables,
    result: mutation.data,
    error,
    errorMessage: error && !isSilentError(error) ? describeError(error) : undefined,
    reset: mutation.reset,
  }
}
