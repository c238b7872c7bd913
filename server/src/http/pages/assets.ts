import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import sharp from 'sharp'
import { z } from 'zod'
import { definePublicRoute } from '../define-route.js'
import { requireRow } from '../errors.js'
import { LIGHT_COLORS } from './colors.js'

type Asset = { name: string; contentType: string; loadContent: () => Promise<Buffer> }

const require = createRequire(import.meta.url)

const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="-12 -12 80 80">
  <rect x="-12" y="-12" width="80" height="80" fill="${LIGHT_COLORS.background}"/>
  <path d="M28 3 53 28 28 53 3 28Z" fill="none" stroke="${LIGHT_COLORS.text}" stroke-width="4" stroke-linejoin="round"/>
  <circle cx="28" cy="28" r="8" fill="${LIGHT_COLORS.accent}"/>
</svg>`

function defineAsset(name: string, contentType: string, load: () => Promise<Buffer>): Asset {
  let content: Buffer | undefined
  return { name, contentType, loadContent: async () => (content ??= await load()) }
}

/** The Latin subset in WOFF2 is about a tenth of the size of the app's TTF file. */
function defineFont(packageName: string, weight: number): Asset {
  const modulePath = `@fontsource/${packageName}/files/${packageName}-latin-${weight}-normal.woff2`
  return defineAsset(`${packageName}-${weight}.woff2`, 'font/woff2', () =>
    readFile(require.resolve(modulePath)),
  )
}

const ASSETS = [
  defineFont('inter-tight', 400),
  defineFont('inter-tight', 600),
  defineFont('ibm-plex-mono', 500),
  defineAsset('mark.png', 'image/png', () =>
    sharp(Buffer.from(MARK_SVG)).png({ palette: true }).toBuffer(),
  ),
]

export const getPageAsset = definePublicRoute({
  method: 'get',
  path: '/assets/{name}',
  summary: 'Get a font or image of the public pages',
  params: z.object({ name: z.string() }),
  response: '*/*',
  async handle(_context, { params }) {
    const asset = requireRow(
      ASSETS.filter(({ name }) => name === params.name),
      'asset',
    )
    return {
      content: await asset.loadContent(),
      contentType: asset.contentType,
      headers: { 'Cache-Control': 'public, max-age=2592000' },
    }
  },
})
