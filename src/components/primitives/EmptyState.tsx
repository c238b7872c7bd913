import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Avatar } from './Avatar'
import { Card } from './Card'
import type { IconName } from './Icon'
import { Text } from './Text'
import type { Tone } from './tones'

type Props = {
  icon: IconName
  tone?: Tone
  title: string
  description: string
  /** The next step, usually a button. */
  children?: ReactNode
}

export function EmptyState({ icon, tone, title, description, children }: Props) {
  return (
    <Card variant="flush" className="items-center gap-1 px-6 py-8">
      <Avatar icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="subtitle" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {description}
      </Text>
      {children ? <View className="mt-4 gap-2 self-stretch">{children}</View> : null}
    </Card>
  )
}
