/** Adds the server's address to `app.json`. `metro.config.js` refuses to bundle without one. */
module.exports = ({ config }) => ({ ...config, extra: { apiUrl: process.env.SANGGAR_API_URL } })
