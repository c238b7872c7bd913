import type { UseQueryResult } from '@tanstack/react-query'
import i18next from 'i18next'
import {
  violationsApi,
  type BoardEntry,
  type MonthViolations,
  type NewViolation,
  type Violation,
  type ViolationCategory,
} from '@/api/violations'
import { formatMonth } from '@/lib/dates'
import type { PinSummary } from '@/stores/pin-prompt'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

function summariseCut(displayName: string, month: string, amountIdr: number): PinSummary {
  const description = `${displayName} · ${formatMonth(month)}`
  return { title: i18next.t('violations.cut.title'), amountIdr, description }
}

const describeSavedViolation = ({ deductionIdr }: Violation): string =>
  deductionIdr > 0
    ? i18next.t('violations.cut.done', { deductionIdr })
    : i18next.t('violations.form.done')

export function useViolationBoard(category?: ViolationCategory): ListQuery<BoardEntry> {
  return useApiList(violationsApi.listBoard(category))
}

/** The query is disabled while `creatorId` is empty. */
export function useMonthViolations(
  creatorId: string,
  month: string,
): UseQueryResult<MonthViolations> {
  return useApiQuery(violationsApi.getMonthViolations(creatorId, month), {
    enabled: creatorId !== '',
  })
}

export function useAddViolation(displayName: string, onSuccess: () => void): Write<NewViolation> {
  return useWrite({
    request: violationsApi.addViolation,
    pin: ({ month, deductionIdr }) =>
      deductionIdr ? summariseCut(displayName, month, deductionIdr) : undefined,
    showsErrorInline: true,
    successMessage: describeSavedViolation,
    onSuccess,
  })
}

export function useAttachDeduction(
  { id, month }: Violation,
  displayName: string,
  onSuccess: () => void,
): Write<number> {
  return useWrite({
    request: (deductionIdr: number) => violationsApi.attachDeduction(id, deductionIdr),
    pin: (deductionIdr) => summariseCut(displayName, month, deductionIdr),
    showsErrorInline: true,
    successMessage: describeSavedViolation,
    onSuccess,
  })
}

export function useReverseDeduction(displayName: string): Write<Violation> {
  return useWrite({
    request: ({ id }: Violation) => violationsApi.reverseDeduction(id),
    pin: ({ deductionIdr, note }) => ({
      title: i18next.t('violations.reversal.title'),
      amountIdr: deductionIdr,
      description: `${displayName} · ${note}`,
    }),
    successMessage: () => i18next.t('violations.reversal.done'),
  })
}
