import { View } from 'react-native'
import { Skeleton } from '@/components/primitives/Skeleton'

type Props = { fieldCount: number }

export function FormSkeleton({ fieldCount }: Props) {
  return Array.from({ length: fieldCount }, (_, index) => (
    <View key={index} className="gap-2">
      <Skeleton className="h-3 w-1/4" />
      <Skeleton className="h-12" />
    </View>
  ))
}
