import { useIsFocused } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'

type Props = { children: ReactNode }

const MemoisedChildren = memo(
  function MemoisedChildren({ children }: Props & { isFocused: boolean }) {
    return children
  },
  (_previousProps, nextProps) => !nextProps.isFocused,
)

/**
 * Keeps the previous `children` while the screen is not focused. Losing focus renders a screen,
 * and rendering all of its rows again would delay the screen that is opening.
 */
export function FocusedUpdates({ children }: Props) {
  return <MemoisedChildren isFocused={useIsFocused()}>{children}</MemoisedChildren>
}
