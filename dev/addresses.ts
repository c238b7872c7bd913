import Constants from 'expo-constants'

type Addresses = { apiUrl: string; simulatorUrl: string }

declare global {
  /** Set by the end-to-end tests, whose servers listen on free ports. */
  var e2eAddresses: Addresses | undefined
}

// The development server runs on the computer that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname

export const addresses: Addresses = globalThis.e2eAddresses ?? {
  apiUrl: `http://${host}:4000`,
  simulatorUrl: `http://${host}:4001`,
}
