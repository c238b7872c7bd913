import type { RouteDefinition } from '@/navigation/types'

export type EventsParams = {
  Events: undefined
  EventDetail: { id: string }
  Notifications: undefined
}

export const eventsRoutes: RouteDefinition[] = []
