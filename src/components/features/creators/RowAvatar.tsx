import { useWindowDimensions } from 'react-native'
import { Avatar } from '@/components/primitives/Avatar'

const MIN_WINDOW_WIDTH = 350

type Props = { name: string }

/** A creator's avatar in a list row. It is omitted on a narrow screen, where the name needs the width. */
export function RowAvatar({ name }: Props) {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH ? <Avatar name={name} /> : null
}
