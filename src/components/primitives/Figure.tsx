import { useWindowDimensions } from 'react-native'
import { Text, type TextColor } from './Text'

/** The width of an average character of the `amount` variant, and the inset around a figure. */
const CHARACTER_WIDTH = 18
const HORIZONTAL_PADDING = 66

type Props = { value: string; color?: TextColor; className?: string }

/** A screen's focal amount. It uses a smaller variant where it would not fit on one line. */
export function Figure({ value, ...props }: Props) {
  const { width, fontScale } = useWindowDimensions()
  const doesFit = value.length * CHARACTER_WIDTH * fontScale <= width - HORIZONTAL_PADDING
  return (
    <Text variant={doesFit ? 'amount' : 'title'} numberOfLines={1} adjustsFontSizeToFit {...props}>
      {value}
    </Text>
  )
}
