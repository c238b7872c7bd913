export const AGENCY_STYLES = `
nav { display: flex; align-items: center; justify-content: space-between; gap: 1rem; border-bottom: 1px solid var(--border) }
nav a { flex: none; padding: 1rem 0; font-size: .875rem }
.masthead { display: flex; flex-direction: column-reverse; margin-bottom: 1rem }
.masthead .hero { flex: 1; min-width: 0; padding-top: 1.25rem }
.masthead .button { margin-top: .5rem }
.long-name { font-size: clamp(1.5rem, 5vw, 2.5rem); line-height: 1.15 }
.introduction { color: var(--textSecondary); font-size: 1.125rem; white-space: pre-line }
.emblem { flex: none; width: 7rem; margin-top: 2rem; fill: none; stroke: var(--text); stroke-width: 8; stroke-linejoin: round }
.emblem .outer-frames { stroke: var(--borderStrong); stroke-width: 1; vector-effect: non-scaling-stroke }
.emblem circle { fill: var(--accent); stroke: none }
.columns, .sections, section, form, .field { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start }
.columns, .sections { gap: 2.5rem }
section { gap: .75rem; scroll-margin-top: 1rem }
section > .secondary { margin-top: -.5rem }
.rows { padding-block: 0; list-style: none }
.rows > li { padding: .875rem 0 }
.rows > li + li { border-top: 1px solid var(--border) }
.rows p, .event p, .error, small { font-size: .875rem }
.level { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 1rem }
.level strong { color: var(--success) }
.level p { width: 100% }
.prizes { display: grid; grid-template-columns: minmax(0, 1fr); gap: .25rem; margin-top: .75rem; padding: .75rem 0 0 2rem; border-top: 1px solid var(--border) }
.prizes:not(:has(li)) { display: none }
.prizes ::marker, .steps > li::before { color: var(--accent); font: 500 .875rem 'IBM Plex Mono', monospace }
.steps > li { position: relative; padding-left: 2.25rem; counter-increment: step }
.steps > li::before { content: counter(step, decimal-leading-zero); position: absolute; top: 1.05rem; left: 0 }
form { gap: 1rem }
.field { gap: .25rem }
input, textarea { min-height: 3rem; padding: .6rem .75rem; border: 1px solid var(--borderStrong); border-radius: 4px; background: none; color: inherit; font: inherit; resize: vertical }
[aria-invalid] { border-color: var(--accent) }
.error { color: var(--accent) }
.alert { padding: .75rem; border-radius: 4px; background: var(--accentSurface); color: var(--accent) }
.referral { display: flex; justify-content: space-between; padding: .75rem; border: 1px dashed var(--borderStrong); border-radius: 4px }
.referral span { color: var(--text) }
.sent { border-color: var(--success); background: var(--successSurface); color: var(--success) }
@media (min-width: 48rem) {
  .masthead { flex-direction: row; align-items: center; gap: 4rem; padding: 2.5rem 0 }
  .masthead .button { justify-self: start }
  .emblem { align-self: start; width: clamp(12rem, 26vw, 19rem); margin: 0 3rem 0 0 }
  .columns { grid-template-columns: minmax(0, 1fr) minmax(0, 25rem); align-items: start; gap: 3rem }
}
@media (min-width: 48rem) and (min-height: 46rem) { #apply { position: sticky; top: 1rem } }
`
