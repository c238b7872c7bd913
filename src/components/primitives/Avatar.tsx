import { View } from 'react-native'
import { getInitials } from '@/lib/format'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { TONES, type Tone } from './tones'

const SIZE_CLASSES = { medium: 'size-10', large: 'size-14' }

type Props = ({ name: string } | { icon: IconName }) & {
  tone?: Tone
  size?: keyof typeof SIZE_CLASSES
}

/** A circle with a name's initials or an icon. */
export function Avatar({ tone = 'neutral', size = 'medium', ...content }: Props) {
  const { surfaceClass, color } = TONES[tone]
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${SIZE_CLASSES[size]} ${surfaceClass}`}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={size} color={color} />
      ) : (
        <Text
          variant={size === 'large' ? 'subtitle' : 'numeric'}
          color={color}
          allowFontScaling={false}
        >
          {getInitials(content.name)}
        </Text>
      )}
    </View>
  )
}
