import AsyncStorage from '@react-native-async-storage/async-storage'
import type { TokenStore } from '@/services/token-store'

const TOKEN_KEY = 'preview-session-token'

export const previewTokenStore: TokenStore = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),
  setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
}
