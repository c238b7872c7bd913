import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

// Checks the release bundles in the given export directory, which must hold their source maps.

const MAX_BYTECODE_MEGABYTES = 7
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|server)\//

type SourceMap = { sources: string[]; sourcesContent: (string | null)[] }

function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform)
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'))
  if (!mapName) throw new Error(`${bundleDirectory} has no source map`)
  const mapPath = path.join(bundleDirectory, mapName)
  const { sources, sourcesContent }: SourceMap = JSON.parse(readFileSync(mapPath, 'utf8'))

  // If the format of source paths changed, FORBIDDEN_SOURCE_PATTERN would match nothing.
  if (!sources.includes('/src/App.tsx')) throw new Error(`${mapPath} does not list /src/App.tsx`)
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`)
  }

  // An export succeeds with an empty style sheet if another Metro process starts during it.
  const styleIndex = sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`))
  if (!sourcesContent[styleIndex]?.includes('bg-background')) {
    throw new Error(`The ${platform} bundle holds no NativeWind styles`)
  }

  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6
  const summary = `${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB of bytecode`
  if (megabytes >= MAX_BYTECODE_MEGABYTES) {
    throw new Error(`${summary}, but the limit is ${MAX_BYTECODE_MEGABYTES} MB`)
  }
  console.log(summary)
}

const [exportDirectory = 'dist'] = process.argv.slice(2)
for (const platform of ['ios', 'android']) checkBundle(exportDirectory, platform)
