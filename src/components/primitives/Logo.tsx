import Svg, { Circle, Path } from 'react-native-svg'
import { useColors } from '@/tokens/theme'

type Props = { size: number }

export function Logo({ size }: Props) {
  const colors = useColors()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 56 56">
      <Path
        d="M28 3 53 28 28 53 3 28Z"
        fill="none"
        stroke={colors.text}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={28} cy={28} r={8} fill={colors.accent} />
    </Svg>
  )
}
