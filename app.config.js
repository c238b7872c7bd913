/** Adds to `app.json` what differs between deployments. See docs/releasing.md. */
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.SANGGAR_GOOGLE_SERVICES_FILE },
  extra: { apiUrl: process.env.SANGGAR_API_URL },
})
