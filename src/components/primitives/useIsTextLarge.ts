import { useWindowDimensions } from 'react-native'

const MIN_LARGE_FONT_SCALE = 1.25

/** True if the system's text size needs layouts that stack and wrap instead of truncating. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE
}
