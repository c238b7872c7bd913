import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/primitives/Card'
import { Skeleton } from '@/components/primitives/Skeleton'

const CARD_COUNT = 3

/** `children` are the placeholders under each card's avatar and title. */
type Props = { children: ReactNode }

export function AvatarCardsSkeleton({ children }: Props) {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="size-10 rounded-full bg-surfaceMuted" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3.5 w-3/5" />
          <Skeleton className="h-3 w-2/5" />
        </View>
      </View>
      {children}
    </Card>
  ))
}
