import sharp from 'sharp'
import { createRandom, type Random } from '../demo/random.js'

const WIDTH = 1536
const HEIGHT = 1024

type Palette = { background: string; foreground: string; highlight: string }

const PALETTES: Palette[] = [
  { background: '#1C1713', foreground: '#C0202E', highlight: '#F3EFE4' },
  { background: '#B01C2A', foreground: '#F3EFE4', highlight: '#E9B55C' },
  { background: '#1A5C3C', foreground: '#E9B55C', highlight: '#F3EFE4' },
  { background: '#1D2B53', foreground: '#FF6B70', highlight: '#F5E7C4' },
  { background: '#4A2045', foreground: '#F2A65A', highlight: '#F8E4DF' },
]

const repeatShape = (count: number, drawShape: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('')

function drawDiamonds({ foreground, highlight }: Palette): string {
  const outlines = repeatShape(2, (index) => {
    const radius = 150 + index * 170
    return `<path d="M${-radius} 0L0 ${-radius}L${radius} 0L0 ${radius}Z"/>`
  })
  return `<g fill="none" stroke="${foreground}" stroke-width="56">${outlines}</g><circle r="44" fill="${highlight}"/>`
}

function drawRings({ foreground, highlight }: Palette): string {
  const rings = repeatShape(
    4,
    (index) => `<circle r="${130 + index * 72}" stroke-width="${44 - index * 11}"/>`,
  )
  return `<g fill="none" stroke="${foreground}">${rings}</g><path d="M-34 -54L58 0L-34 54Z" fill="${highlight}"/>`
}

function drawEqualizer({ foreground, highlight }: Palette, random: Random): string {
  return repeatShape(9, (index) => {
    const height = random.nextInteger(40, 110) + (4 - Math.abs(index - 4)) * 70
    const fill = index === 4 ? highlight : foreground
    return `<rect x="${index * 56 - 300}" y="${-height / 2}" width="32" height="${height}" rx="16" fill="${fill}"/>`
  })
}

const MOTIFS = [drawDiamonds, drawRings, drawEqualizer]

/** Draws a PNG with a plain left side. Consecutive seeds differ in both palette and motif. */
export function drawBackground(seed: number): Promise<Buffer> {
  const palette = PALETTES[seed % PALETTES.length]!
  const motif = MOTIFS[seed % MOTIFS.length]!(palette, createRandom(seed))
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${palette.background}"/>
    <g transform="translate(1330 ${HEIGHT / 2})">${motif}</g>
  </svg>`
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer()
}
