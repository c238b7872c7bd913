import type { PushService } from '@/services/push-service'
import type { SocketService } from '@/services/socket-service'

export function createTestPushService(): PushService {
  return {}
}

export function createTestSocketService(): SocketService {
  return {}
}
