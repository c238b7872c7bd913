import { View } from 'react-native'
import { BalanceCardSkeleton } from '@/components/features/common/BalanceCard'
import { Card } from '@/components/primitives/Card'
import { RowsSkeleton, Skeleton } from '@/components/primitives/Skeleton'
import { PlaceholderBars } from './PlaceholderBars'

const STAT_BORDER_CLASSES = ['', 'border-l', 'border-t', 'border-l border-t']

export function HomeSkeleton() {
  return (
    <>
      <BalanceCardSkeleton />
      <Card variant="flush" className="flex-row flex-wrap">
        {STAT_BORDER_CLASSES.map((borderClasses) => (
          <View
            key={borderClasses}
            className={`w-1/2 gap-2 border-border px-4 py-3 ${borderClasses}`}
          >
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="h-[22px] w-3/4" />
            <Skeleton className="h-3 w-3/5" />
          </View>
        ))}
      </Card>
      <Card className="gap-6">
        <Skeleton className="h-4 w-2/3" />
        <Skeleton className="h-5 w-2/5" />
        <PlaceholderBars className="mt-6" />
      </Card>
      <RowsSkeleton rowCount={2} />
    </>
  )
}
