import { InboxScreen } from '@/components/screens/notifications/InboxScreen'
import { NotificationDetailScreen } from '@/components/screens/notifications/NotificationDetailScreen'
import type { RouteDefinition } from '@/navigation/types'

export type NotificationsParams = {
  Notifications: undefined
  NotificationDetail: { id: string }
}

export const notificationsRoutes: RouteDefinition[] = [
  { name: 'Notifications', path: 'notifications', component: InboxScreen },
  { name: 'NotificationDetail', path: 'notifications/:id', component: NotificationDetailScreen },
]
