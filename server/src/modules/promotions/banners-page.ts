import type { Context } from '../../context.js'
import type { Language } from '../../http/language.js'
import { definePage } from '../../http/pages/layout.js'
import type { Page } from '../../http/pagination.js'
import type { FileResponse } from '../../http/route.js'
import { BANNER_SIZE } from './image-processing.js'
import type { LiveBanner } from './queries.js'

const TEXTS = {
  en: {
    overline: 'Promoted',
    title: 'Live now',
    description: 'Auditions, events and shows from the agencies on the platform.',
    empty: 'Nothing is being promoted right now. Check back soon.',
    more: 'Show more',
  },
  id: {
    overline: 'Promosi',
    title: 'Sedang tayang',
    description: 'Audisi, acara, dan pertunjukan dari agensi di platform.',
    empty: 'Belum ada promosi yang tayang. Kembali lagi nanti.',
    more: 'Lihat lainnya',
  },
}

const TEMPLATE = `
<section class="hero">
  <p class="overline"><%= it.texts.overline %></p>
  <h1><%= it.texts.title %></h1>
  <p class="secondary"><%= it.texts.description %></p>
</section>
<% if (it.items.length === 0) { %><p class="card secondary"><%= it.texts.empty %></p><% } %>
<div class="banners">
  <% for (const banner of it.items) { %>
  <a class="card banner" href="<%= banner.targetUrl %>" rel="sponsored noopener noreferrer">
    <img src="<%= banner.imageUrl %>" alt="" width="${BANNER_SIZE.width}" height="${BANNER_SIZE.height}" loading="lazy">
    <h2><%= banner.title %></h2>
    <p class="secondary"><%= banner.agencyName %></p>
  </a>
  <% } %>
</div>
<% if (it.nextCursor) { %><a class="button more" href="?cursor=<%= it.nextCursor %>"><%= it.texts.more %></a><% } %>`

const STYLES = `
.banners { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 26rem), 1fr)); gap: 1rem }
.banner { padding: 0 0 1rem; overflow: hidden; text-decoration: none }
.banner:hover { border-color: var(--borderStrong) }
.banner img { width: 100%; height: auto; border-bottom: 1px solid var(--border) }
.banner h2 { padding: .75rem 1rem 0; font-size: 1.125rem }
.banner p { padding: 0 1rem }
.more { margin-top: 1rem }
`

const renderPage = definePage<Page<LiveBanner> & { texts: (typeof TEXTS)[Language] }>(
  TEMPLATE,
  STYLES,
)

export function renderBannersPage(
  context: Context,
  language: Language,
  banners: Page<LiveBanner>,
): FileResponse {
  const texts = TEXTS[language]
  const options = { ...texts, language, path: '/banners', imageUrl: banners.items[0]?.imageUrl }
  return renderPage(context, options, { ...banners, texts })
}
