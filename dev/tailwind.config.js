const config = require('../tailwind.config')

module.exports = {
  ...config,
  content: [...config.content, `${__dirname}/{galleries,stand-ins}/**/*.tsx`],
}
