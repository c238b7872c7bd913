const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const repositoryRoot = path.dirname(__dirname)
const config = getDefaultConfig(__dirname)
config.watchFolders = [repositoryRoot]
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]node_modules[\\/]/].flat()

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'src/tokens/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
