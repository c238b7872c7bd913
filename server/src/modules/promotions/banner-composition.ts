import sharp, { type OverlayOptions } from 'sharp'
import { TITLE_FONT_FILE, toPrintableTitle } from './banner-title.js'
import { BANNER_SIZE, encodeBanner, normalizeBackground } from './image-processing.js'

const TITLE_BOX = { left: 64, top: 48, width: 660, height: 304 }
const TITLE_COLOR = '#FBF8F1'
const TITLE_SIZE_PX = 72
/** The brightest grey, of 255, on which `TITLE_COLOR` keeps a contrast above 4.5 with a margin. */
const MAX_BACKDROP_GREY = 96

function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

async function renderTitle(title: string): Promise<OverlayOptions> {
  const text = {
    text: `<span foreground="${TITLE_COLOR}">${escapeMarkup(title)}</span>`,
    font: `Inter Tight SemiBold ${TITLE_SIZE_PX}`,
    fontfile: TITLE_FONT_FILE,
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

/** Draws `title` on `modelImage` and returns the banner as a JPEG. */
export async function composeBanner(modelImage: Buffer, title: string): Promise<Buffer> {
  const background = await normalizeBackground(modelImage)
  const printableTitle = toPrintableTitle(title)
  const overlays = printableTitle
    ? [await createScrim(background), await renderTitle(printableTitle)]
    : []
  return encodeBanner(sharp(background).composite(overlays))
}
