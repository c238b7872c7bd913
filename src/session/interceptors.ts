import { isAxiosError } from 'axios'
import { toApiError } from '@/api/errors'
import { http } from '@/api/http'
import type { Services } from '@/services/services'
import { usePinLockStore } from '@/stores/pin-lock'
import { useTokenStore } from '@/stores/session'
import { isUnreachableStatus, probeServer } from './connectivity'
import { expireSession } from './session'

function getAuthorization(): string | undefined {
  const { token } = useTokenStore.getState()
  return token ? `Bearer ${token}` : undefined
}

async function handleFailure(services: Services, error: unknown): Promise<never> {
  const { status, code, details } = toApiError(error)
  const sentAuthorization = isAxiosError(error) ? error.config?.headers.Authorization : undefined
  // A late 401 for an earlier token must not end the session that replaced it.
  if (status === 401 && sentAuthorization && sentAuthorization === getAuthorization()) {
    await expireSession(services.tokenStore)
  }
  if (status === 423) {
    usePinLockStore.setState({ unlockTime: Date.now() + Number(details.retryAfterSeconds) * 1000 })
  }
  if (code !== 'cancelled' && isUnreachableStatus(status)) void probeServer()
  throw error
}

/** Points the HTTP client at the server and connects it to the session. */
export function configureHttp(services: Services): void {
  http.defaults.baseURL = services.apiUrl
  http.interceptors.request.clear()
  http.interceptors.response.clear()
  http.interceptors.request.use((config) => {
    config.headers.Authorization ??= getAuthorization()
    return config
  })
  http.interceptors.response.use(undefined, (error) => handleFailure(services, error))
}
