import { tokens } from '@/tokens/theme'

const PAGE_SURFACES = ['background', 'surface', 'surfaceMuted']

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'success', 'warning'].flatMap((color) =>
    PAGE_SURFACES.map((surface) => [color, surface]),
  ),
  ['accent', 'accentSurface'],
  ['text', 'accentSurface'],
  ['success', 'successSurface'],
  ['warning', 'warningSurface'],
  ['onAccent', 'accent'],
  ['inverseText', 'inverseSurface'],
  ['inverseTextSecondary', 'inverseSurface'],
]

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(Object.entries(tokens.colors))('in the %s scheme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (color, surface) => {
    expect(getContrast(colors[color], colors[surface])).toBeGreaterThanOrEqual(4.5)
  })

  test.each(['background', 'surface'])(
    "a control's outline on %s has a contrast of 3",
    (surface) => {
      expect(getContrast(colors.borderStrong, colors[surface])).toBeGreaterThanOrEqual(3)
    },
  )
})
