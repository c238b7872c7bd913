const tokens = require('./src/tokens/tokens.json')

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry))

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope gives these variables the values of the active colour scheme.
    colors: {
      transparent: 'transparent',
      scrim: `${tokens.colors.dark.background}99`,
      ...mapEntries(tokens.colors.light, ([name]) => [name, `var(--${name})`]),
    },
    borderRadius: {
      none: '0',
      DEFAULT: `${tokens.radius.default}px`,
      full: `${tokens.radius.round}px`,
    },
    fontFamily: mapEntries(tokens.typography, ([name, { font }]) => [name, font]),
    fontSize: mapEntries(tokens.typography, ([name, { size, lineHeight, letterSpacing = 0 }]) => [
      name,
      [`${size}px`, { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` }],
    ]),
    extend: { spacing: { touch: `${tokens.minTouchTarget}px` } },
  },
}
