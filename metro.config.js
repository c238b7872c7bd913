const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

// This configuration bundles only the release entry. Development uses dev/metro.config.js.
const apiUrl = process.env.SANGGAR_API_URL ?? ''
if (!apiUrl.startsWith('https://')) {
  throw new Error(`SANGGAR_API_URL must be the server's https address, but it is "${apiUrl}".`)
}

const config = getDefaultConfig(__dirname)
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]node_modules[\\/]/].flat()

module.exports = withNativeWind(config, { input: './src/tokens/global.css', inlineRem: 16 })
