import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { composeBanner } from '../../src/modules/promotions/banner-composition.js'
import { createImage } from './support.js'

async function composeOnBlack(title: string): Promise<Buffer> {
  return composeBanner(await createImage(1200, 400, 'black').png().toBuffer(), title)
}

describe("a banner's title", () => {
  async function measureTitle(title: string) {
    const { info } = await sharp(await composeOnBlack(title))
      .trim({ threshold: 60 })
      .toBuffer({ resolveWithObject: true })
    return info
  }

  it.each(['<i>A</i>', '&#65;', '</span>A'])('draws the markup of %s as text', async (title) => {
    expect((await measureTitle(title)).width).toBeGreaterThan(3 * (await measureTitle('A')).width)
  })

  it.each(['W'.repeat(80), 'Wide words '.repeat(7), 'a\u0001\uFFFF\nb 🎉'])(
    'fits its box for %j',
    async (title) => {
      const { width, height } = await measureTitle(title)
      expect(width).toBeLessThanOrEqual(664)
      expect(height).toBeLessThanOrEqual(308)
    },
  )

  it.each([
    ['𝐁𝐢𝐧𝐭𝐚𝐧𝐠 ＬＩＶＥ', 'Bintang LIVE'],
    ['Juara 1️⃣0️⃣', 'Juara 10'],
    ['Live🔥battle 🎉!', 'Live battle!'],
    ['꧁Imlek 新年快乐꧂', 'Imlek'],
    ['Cafe\u0301', 'Café'],
  ])('draws %s as %s', async (title, expectedTitle) => {
    const banner = await composeOnBlack(title)
    expect(banner.equals(await composeOnBlack(expectedTitle))).toBe(true)
  })

  it('may consist of emoji only', async () => {
    await expect(
      composeBanner(await createImage(64, 64).png().toBuffer(), '🎉'),
    ).resolves.toBeInstanceOf(Buffer)
  })

  it('has a dark backdrop on a white background', async () => {
    const banner = await composeBanner(await createImage(1024, 1024, 'white').png().toBuffer(), 'A')
    const backdrop = await sharp(banner)
      .extract({ left: 200, top: 48, width: 520, height: 304 })
      .raw()
      .toBuffer()
    expect(backdrop.every((value) => value <= 105)).toBe(true)
  })
})
