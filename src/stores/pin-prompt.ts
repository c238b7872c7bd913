import { create } from 'zustand'
import type { ApiError } from '@/api/errors'
import type { ApiRequest } from '@/api/request'

/** What the PIN sheet shows about the action that it authorises. */
export type PinSummary = {
  title: string
  amountIdr?: number
  description?: string
  /** Set for a purchase, which the sheet compares with what is owed to creators. */
  isPurchase?: boolean
}

export type PinPrompt = {
  request: ApiRequest
  summary: PinSummary
  resolve: (result: unknown) => void
  reject: (error: ApiError) => void
  /** Called if the request turns out to have succeeded after the sheet was closed. */
  onLateSuccess: (result: unknown) => void
}

export const usePinPromptStore = create<{ prompt: PinPrompt | null }>(() => ({ prompt: null }))

/** Opens the PIN sheet, which sends `request` and settles the promise. The caller then closes it. */
export function openPinPrompt<Result>(
  request: ApiRequest<Result>,
  summary: PinSummary,
  onLateSuccess: (result: Result) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    usePinPromptStore.setState({
      prompt: {
        request,
        summary,
        reject,
        resolve: (result) => resolve(result as Result),
        onLateSuccess: (result) => onLateSuccess(result as Result),
      },
    })
  })
}

export function closePinPrompt(): void {
  usePinPromptStore.setState({ prompt: null })
}
