import type { ComponentProps } from 'react'
import { View } from 'react-native'
import { Avatar } from '@/components/primitives/Avatar'
import { Text } from '@/components/primitives/Text'
import { useAnnouncement } from '@/components/primitives/useAnnouncement'
import { PinPad } from './PinPad'

type Props = ComponentProps<typeof PinPad> & { title: string; description: string }

/** A full-screen request for a PIN. */
export function PinStep({ title, description, ...padProps }: Props) {
  useAnnouncement(title)
  return (
    <View className="grow gap-4">
      <View className="grow items-center justify-center gap-1 px-4">
        <Avatar icon="lock" size="large" />
        <Text role="heading" variant="title" className="mt-3 text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {description}
        </Text>
      </View>
      <PinPad {...padProps} />
    </View>
  )
}
