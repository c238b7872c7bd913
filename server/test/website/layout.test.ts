import { expect, test } from 'vitest'
import tokens from '../../../src/tokens/tokens.json' with { type: 'json' }
import { DARK_COLORS, LIGHT_COLORS } from '../../src/http/pages/colors.js'
import { definePage } from '../../src/http/pages/layout.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()
const renderPage = definePage<{ text: string }>('<p><%= it.text %></p>')

function renderText(text: string): string {
  const options = { language: 'en', title: text, description: text, path: '/example' } as const
  return String(renderPage(server.context, options, { text }).content)
}

test("the pages use the app's colours", () => {
  expect(tokens.colors).toMatchObject({ light: LIGHT_COLORS, dark: DARK_COLORS })
})

test('markup in the title, the description and the content is escaped', () => {
  const html = renderText('"><b>bold</b>')
  expect(html).not.toContain('<b>')
  expect(html).toContain('<meta property="og:title" content="&quot;&gt;&lt;b&gt;bold&lt;/b&gt;">')
})

test('every asset that the layout refers to is served and cacheable', async () => {
  const paths = new Set(renderText('Text').match(/\/assets\/[\w.-]+/g))
  expect(paths.size).toBe(4)
  for (const path of paths) {
    await server.anonymous
      .get(path)
      .expect(200)
      .expect('Cache-Control', /public/)
  }
})

test('an unknown asset is 404', async () => {
  await server.anonymous.get('/assets/missing.woff2').expect(404)
})
