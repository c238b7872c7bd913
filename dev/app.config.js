const { expo } = require('../app.json')

// Asset paths in app.json are relative to the repository root, which is this root's parent.
const config = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/'))

module.exports = {
  ...config,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
}
