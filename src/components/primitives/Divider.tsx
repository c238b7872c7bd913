import { View } from 'react-native'

type Props = { isStrong?: boolean; className?: string }

export function Divider({ isStrong, className = '' }: Props) {
  return <View className={`h-px ${isStrong ? 'bg-text' : 'bg-border'} ${className}`} />
}
