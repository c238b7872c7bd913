import { createRequire } from 'node:module'
import sharp, { type OverlayOptions } from 'sharp'
import { BANNER_SIZE, encodeBanner, normaliseBackground } from './image-processing.js'

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter-tight/600SemiBold/InterTight_600SemiBold.ttf',
)
const TITLE_BOX = { left: 64, top: 48, width: 660, height: 304 }
const TITLE_COLOR = '#FBF8F1'
const TITLE_SIZE_PX = 72
/** The brightest grey, of 255, on which `TITLE_COLOR` keeps a contrast above 4.5 with a margin. */
const MAX_BACKDROP_GREY = 96

/** Returns `title` as literal Pango text, without emoji, for which the font has no glyphs. */
function escapeTitle(title: string): string {
  return title
    .replace(/(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}/gu, ' ')
    .replace(/\p{Cf}|\p{Variation_Selector}|\p{Noncharacter_Code_Point}/gu, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

async function renderTitle(escapedTitle: string): Promise<OverlayOptions> {
  const text = {
    text: `<span foreground="${TITLE_COLOR}">${escapedTitle}</span>`,
    font: `Inter Tight SemiBold ${TITLE_SIZE_PX}`,
    fontfile: FONT_FILE,
    width: TITLE_BOX.width,
    wrap: 'word-char',
    rgba: true,
  } as const
  const renderText = (height?: number) =>
    sharp({ text: { ...text, height } })
      .png()
      .toBuffer({ resolveWithObject: true })
  // With a height, sharp scales the text to fill it, which would enlarge a short title.
  const unscaled = await renderText()
  const { data, info } =
    unscaled.info.height <= TITLE_BOX.height ? unscaled : await renderText(TITLE_BOX.height)
  return {
    input: data,
    left: TITLE_BOX.left,
    top: Math.round((BANNER_SIZE.height - info.height) / 2),
  }
}

/** Darkens the title's side by just enough for its brightest pixel. */
async function createScrim(background: Buffer): Promise<OverlayOptions> {
  const greys = await sharp(background).extract(TITLE_BOX).greyscale().raw().toBuffer()
  const brightestGrey = greys.reduce(
    (brightest, grey) => Math.max(brightest, grey),
    MAX_BACKDROP_GREY,
  )
  const opacity = 1 - MAX_BACKDROP_GREY / brightestGrey
  const fadeStart = (TITLE_BOX.left + TITLE_BOX.width) / BANNER_SIZE.width
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${BANNER_SIZE.width}" height="${BANNER_SIZE.height}">
    <linearGradient id="fade">
      <stop offset="${fadeStart}" stop-opacity="${opacity}"/><stop offset="0.9" stop-opacity="0"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fade)"/>
  </svg>`
  return { input: Buffer.from(svg) }
}

/** Sets `title` on `modelImage` and returns the banner as a JPEG. */
export async function composeBanner(modelImage: Buffer, title: string): Promise<Buffer> {
  const background = await normaliseBackground(modelImage)
  const escapedTitle = escapeTitle(title)
  const overlays = escapedTitle
    ? [await createScrim(background), await renderTitle(escapedTitle)]
    : []
  return encodeBanner(sharp(background).composite(overlays))
}
