import { View } from 'react-native'
import { Card } from './Card'
import { RowGroup } from './RowGroup'

export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded bg-surfaceMuted ${className}`} />
}

type RowsProps = { rowCount?: number; hasAvatar?: boolean }

export function RowsSkeleton({ rowCount = 6, hasAvatar = true }: RowsProps) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="min-h-16 flex-row items-center gap-3 py-3">
          {hasAvatar && <View className="size-10 rounded-full bg-surfaceMuted" />}
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
          <Skeleton className="h-3.5 w-16" />
        </View>
      ))}
    </RowGroup>
  )
}

/** A card with a label, a focal amount and `lineCount` lines of a breakdown. */
export function CardSkeleton({ lineCount = 0 }: { lineCount?: number }) {
  return (
    <Card className="gap-3">
      <Skeleton className="h-3 w-1/3" />
      <Skeleton className="h-8 w-2/3" />
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} className="h-4" />
      ))}
    </Card>
  )
}
