import type { Context } from '../../context.js'
import type { Language } from '../language.js'
import type { FileResponse } from '../route.js'
import { definePage } from './layout.js'

const TEXTS = {
  en: {
    title: 'This page does not exist',
    description: 'The link may be incomplete. Ask whoever sent it to share it again.',
  },
  id: {
    title: 'Halaman tidak ditemukan',
    description: 'Tautannya mungkin tidak lengkap. Minta pengirimnya membagikannya lagi.',
  },
}

const renderPage = definePage<(typeof TEXTS)[Language]>(`
<section class="hero">
  <svg class="mark" aria-hidden="true" width="72" height="72" viewBox="0 0 56 56"><path d="M28 3 53 28 28 53 3 28Z" fill="none" stroke-width="3" stroke-linejoin="round"/><circle cx="28" cy="28" r="8" fill="none" stroke-width="2" stroke-dasharray="3 3.3"/></svg>
  <p class="overline">404</p>
  <h1><%= it.title %></h1>
  <p class="secondary"><%= it.description %></p>
</section>`)

export function renderNotFoundPage(context: Context, language: Language): FileResponse {
  return renderPage(context, { ...TEXTS[language], language, status: 404 }, TEXTS[language])
}
