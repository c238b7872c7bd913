import Feather from '@expo/vector-icons/Feather'
import type { ComponentProps } from 'react'
import { useColors, type ColorName } from '@/tokens/theme'

const SIZES = { small: 14, medium: 18, large: 22 }

export type IconName = ComponentProps<typeof Feather>['name']

type Props = { name: IconName; size?: keyof typeof SIZES; color?: ColorName }

export function Icon({ name, size = 'medium', color = 'text' }: Props) {
  return <Feather aria-hidden name={name} size={SIZES[size]} color={useColors()[color]} />
}
