import { createHash } from 'node:crypto'
import { Eta } from 'eta'
import type { Context } from '../../context.js'
import type { Language } from '../language.js'
import type { FileResponse } from '../route.js'
import { BASE_STYLES } from './base-styles.js'
import { DARK_COLORS, LIGHT_COLORS } from './colors.js'

export type PageOptions = {
  language: Language
  title: string
  description: string
  /** The canonical path, such as `/banners`. A page without one is not indexed. */
  path?: string
  /** The absolute URL of the link preview's image. It defaults to the Sanggar mark. */
  imageUrl?: string
  status?: number
}

export type PageRenderer<Data> = (
  context: Context,
  options: PageOptions,
  data: Data,
) => FileResponse

const eta = new Eta({ autoEscape: true })

const layoutTemplate = eta.compile(`<!doctype html>
<html lang="<%= it.language %>">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title><%= it.title %></title>
<meta name="description" content="<%= it.description %>">
<meta name="theme-color" media="(prefers-color-scheme: light)" content="${LIGHT_COLORS.background}">
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${DARK_COLORS.background}">
<meta property="og:type" content="website">
<meta property="og:title" content="<%= it.title %>">
<meta property="og:description" content="<%= it.description %>">
<meta property="og:locale" content="<%= it.language === 'id' ? 'id_ID' : 'en_US' %>">
<meta property="og:image" content="<%= it.imageUrl ?? it.publicUrl + '/assets/mark.png' %>">
<meta name="twitter:card" content="<%= it.imageUrl ? 'summary_large_image' : 'summary' %>">
<% if (it.path) { %>
<meta property="og:url" content="<%= it.publicUrl + it.path %>">
<link rel="canonical" href="<%= it.publicUrl + it.path %>">
<% } else { %>
<meta name="robots" content="noindex">
<% } %>
<link rel="icon" href="/assets/mark.png">
<style><%~ it.stylesheet %></style>
</head>
<body>
<main><%~ it.content %></main>
<footer class="site-footer overline">
  <svg class="mark" aria-hidden="true" width="20" height="20" viewBox="0 0 56 56"><path d="M28 3 53 28 28 53 3 28Z" fill="none" stroke-width="5" stroke-linejoin="round"/><circle cx="28" cy="28" r="8" stroke="none"/></svg>
  Sanggar
</footer>
</body>
</html>`)

/**
 * Replaces helmet's default policy with a stricter one that allows no script. It omits
 * `upgrade-insecure-requests`, which breaks fonts and forms over plain HTTP on a local network.
 */
function createSecurityPolicy(publicUrl: string, stylesheetHash: string): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${stylesheetHash}'`,
    "font-src 'self'",
    `img-src 'self' ${new URL(publicUrl).origin}`,
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ')
}

/**
 * Compiles a public page. `template` is Eta markup for `<main>`, in which `<%= %>` escapes.
 * `styles` is added to `BASE_STYLES`; the security policy blocks `style` attributes.
 */
export function definePage<Data extends object>(template: string, styles = ''): PageRenderer<Data> {
  const contentTemplate = eta.compile(template)
  const stylesheet = BASE_STYLES + styles
  const stylesheetHash = createHash('sha256').update(stylesheet).digest('base64')
  return ({ config }, options, data) => ({
    status: options.status,
    contentType: 'text/html',
    content: eta.render(layoutTemplate, {
      ...options,
      publicUrl: config.PUBLIC_URL,
      stylesheet,
      content: eta.render(contentTemplate, data),
    }),
    headers: {
      'Content-Security-Policy': createSecurityPolicy(config.PUBLIC_URL, stylesheetHash),
      'Content-Language': options.language,
    },
  })
}
