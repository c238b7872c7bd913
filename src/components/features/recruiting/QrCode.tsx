import createQrCode from 'qrcode-generator'
import { useMemo } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { tokens } from '@/tokens/theme'

const SIZE = 208

/** The margin, in modules, that the QR standard requires. */
const QUIET_ZONE = 4

function encodeAsPath(text: string): { path: string; extent: number } {
  const code = createQrCode(0, 'M')
  code.addData(text)
  code.make()
  const indexes = Array.from({ length: code.getModuleCount() }, (_, index) => index)
  const squares = indexes.flatMap((row) =>
    indexes
      .filter((column) => code.isDark(row, column))
      .map((column) => `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`),
  )
  return { path: squares.join(''), extent: indexes.length + 2 * QUIET_ZONE }
}

type Props = { text: string; label: string }

/** It is dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ text, label }: Props) {
  const { path, extent } = useMemo(() => encodeAsPath(text), [text])
  const colors = tokens.colors.light
  return (
    <View accessible role="img" aria-label={label} className="overflow-hidden rounded">
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${extent} ${extent}`}>
        <Rect width={extent} height={extent} fill={colors.surface} />
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  )
}
