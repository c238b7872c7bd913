import { DARK_COLORS, LIGHT_COLORS } from './colors.js'

function declareColors(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ')
}

/** Colours are CSS variables with the token's name, such as `var(--textSecondary)`. */
export const BASE_STYLES = `
@font-face { font-family: 'Inter Tight'; font-weight: 400; font-display: swap; src: url(/assets/inter-tight-400.woff2) }
@font-face { font-family: 'Inter Tight'; font-weight: 600; font-display: swap; src: url(/assets/inter-tight-600.woff2) }
@font-face { font-family: 'IBM Plex Mono'; font-weight: 500; font-display: swap; src: url(/assets/ibm-plex-mono-500.woff2) }
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0 }
body { display: flex; flex-direction: column; min-height: 100dvh; max-width: 66rem; margin: 0 auto; padding: 0 1rem;
  background: var(--background); color: var(--text); font: 400 1rem/1.5 'Inter Tight', system-ui, sans-serif; overflow-wrap: break-word }
main { flex: 1 }
h1 { font-size: clamp(2.125rem, 8vw, 3.75rem); font-weight: 600; line-height: 1.08; letter-spacing: -.02em }
h2 { font-size: 1.375rem; font-weight: 600; line-height: 1.3 }
h3, strong { font-size: 1rem; font-weight: 600 }
a { color: inherit; text-underline-offset: .2em }
img { display: block; max-width: 100% }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
.hero { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; padding: clamp(2rem, 7vw, 4rem) 0 2rem }
.overline { color: var(--textSecondary); font: 500 .75rem/1.4 'IBM Plex Mono', monospace; letter-spacing: .1em; text-transform: uppercase }
.secondary { color: var(--textSecondary) }
.card { padding: 1rem; border: 1px solid var(--border); border-radius: 4px; background: var(--surface) }
.button { display: inline-flex; align-items: center; justify-content: center; min-height: 3.25rem; padding: 0 1.75rem; border: 0; border-radius: 4px;
  background: var(--accent); color: var(--onAccent); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer }
.button:hover, .button:active { opacity: .88 }
.site-footer { display: flex; align-items: center; gap: .5rem; margin-top: 3rem; padding: 1.25rem 0; border-top: 1px solid var(--border) }
.mark { flex: none; fill: var(--accent); stroke: var(--text) }
`
