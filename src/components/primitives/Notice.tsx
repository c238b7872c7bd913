import { View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'
import { TONES, type Tone } from './tones'
import { useAnnouncement } from './useAnnouncement'

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'alert-circle',
  success: 'check-circle',
  warning: 'alert-triangle',
}

export type Action = { label: string; onPress: () => void }

type Props = {
  message: string
  tone?: Tone
  icon?: IconName
  action?: Action
  isAnnounced?: boolean
}

/** An inline message. The `accent` tone is for errors and is announced by default. */
export function Notice({
  message,
  tone = 'neutral',
  icon,
  action,
  isAnnounced = tone === 'accent',
}: Props) {
  useAnnouncement(isAnnounced ? message : undefined)
  const { surfaceClass, color } = TONES[tone]
  return (
    <View
      role={tone === 'accent' ? 'alert' : undefined}
      className={`min-h-touch flex-row items-center gap-2 rounded px-3 ${surfaceClass}`}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} />
      <Text color={color} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          label={action.label}
          onPress={action.onPress}
          className="min-h-touch min-w-touch items-end justify-center"
        >
          <Text variant="total" color={color}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}
