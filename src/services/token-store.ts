import * as SecureStore from 'expo-secure-store'

const TOKEN_KEY = 'session-token'

export type TokenStore = {
  getToken: () => Promise<string | null>
  setToken: (token: string) => Promise<void>
  deleteToken: () => Promise<void>
}

export const deviceTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
}
