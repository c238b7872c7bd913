import { ApiError } from '@/api/errors'
import { MonthBarChart } from '@/components/features/charts/MonthBarChart'
import { BalanceCard } from '@/components/features/common/BalanceCard'
import { QueryContent } from '@/components/features/common/QueryContent'
import { StatusStrips } from '@/components/features/common/StatusStrips'
import { PinPad } from '@/components/features/pin/PinPad'
import { shiftMonth } from '@/lib/dates'

const MONTHS = [9, 8, 8, 6, 7, 5, 4].map((size, index) => ({
  month: shiftMonth('2026-12', -index),
  royaltyIdr: size * 75_000_000,
  diamonds: size * 1_000_000,
  liveMinutes: (20 - size) * 30_000,
}))

const ignoreEvent = async (): Promise<void> => {}

const FAILED_QUERY = {
  data: undefined,
  error: new ApiError(500, 'internal_error'),
  isFetching: false,
  dataUpdatedAt: 0,
  refetch: ignoreEvent,
}

export function FeaturesGallery() {
  return (
    <>
      <BalanceCard balanceIdr={84_250_000} caption="Owed to creators Rp 61.400.000" />
      <MonthBarChart months={MONTHS} />
      <PinPad onComplete={ignoreEvent} isBusy={false} errorMessage="Wrong PIN. 3 tries left." />
      <StatusStrips query={{ ...FAILED_QUERY, dataUpdatedAt: Date.UTC(2026, 11, 31) }} />
      <QueryContent query={FAILED_QUERY} skeleton={null}>
        {() => null}
      </QueryContent>
    </>
  )
}
