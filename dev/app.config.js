const { expo } = require('../app.json')

module.exports = {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
}
