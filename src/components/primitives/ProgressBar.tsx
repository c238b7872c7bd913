import { View } from 'react-native'

const FILL_CLASSES = { accent: 'bg-accent', success: 'bg-success', text: 'bg-text' }

type Props = { label: string; fraction: number; color?: keyof typeof FILL_CLASSES }

export function ProgressBar({ label, fraction, color = 'accent' }: Props) {
  const percent = Math.floor(Math.min(1, Math.max(0, fraction)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 bg-surfaceMuted"
    >
      <View className={`h-full ${FILL_CLASSES[color]}`} style={{ width: `${percent}%` }} />
    </View>
  )
}
