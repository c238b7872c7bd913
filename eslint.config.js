const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

/** From the lowest layer to the highest. A layer imports only from itself and those before it. */
const LAYERS = [
  'tokens',
  'lib',
  'locales',
  'components/primitives',
  'api',
  'services',
  'stores',
  'session',
  'hooks',
  'components/features',
  'components/sections',
  'components/screens',
]

const SHARED_PATTERNS = [
  {
    group: ['**/dev/**', '**/test/**', '**/server/**'],
    message: 'Production code imports only from src/.',
  },
  { group: ['../*'], message: 'Use the @/ alias outside the current directory.' },
  {
    regex: '^(date-fns|date-fns/locale|@expo/vector-icons)$',
    message: 'Import by subpath; the index bundles everything.',
  },
  {
    regex: '^zod($|/(?!v3$))',
    message: 'Import zod/v3. Metro bundles all of Zod 4 and its locales, over 0.5 MB of bytecode.',
  },
]

function restrictImports(files, higherLayers) {
  const layerPatterns = higherLayers.map((layer) => ({
    group: [`@/${layer}/*`],
    message: 'Imports point to lower layers only.',
  }))
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...SHARED_PATTERNS, ...layerPatterns] }],
    },
  }
}

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'src/api/generated.d.ts'] },
  expoConfig,
  { rules: { curly: ['error', 'multi-line'] } },
  // TypeScript checks imports, and these rules would parse every dependency again.
  {
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}'], []),
  LAYERS.map((layer, index) =>
    restrictImports([`src/${layer}/**/*.{ts,tsx}`], LAYERS.slice(index + 1)),
  ),
)
