import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

// Fails if a release bundle in the given export directory holds a module from dev/ or test/.

const [exportDirectory = 'dist'] = process.argv.slice(2)

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform)
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'))
  if (!mapName) throw new Error(`${bundleDirectory} has no source map`)
  const mapPath = path.join(bundleDirectory, mapName)
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'))
  if (!sources.includes('/src/App.tsx')) throw new Error(`${mapPath} does not list /src/App.tsx`)
  const forbiddenSources = sources.filter((source) => /^\/(dev|test|e2e|server)\//.test(source))
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`)
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB, none from dev/`)
}
