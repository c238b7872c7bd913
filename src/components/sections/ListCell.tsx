import { useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * FlashList's row container. FlashList throws for a layout event that arrives after its row was
 * removed, so such an event is dropped: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const layoutHandler = useRef(onLayout)
  useLayoutEffect(() => {
    layoutHandler.current = onLayout
    return () => {
      layoutHandler.current = undefined
    }
  }, [onLayout])
  return <View {...props} onLayout={(event) => layoutHandler.current?.(event)} />
}
