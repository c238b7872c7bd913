import type { EventStatus } from '@/api/events'
import { EditEventScreen } from '@/components/screens/events/EditEventScreen'
import { EventDetailScreen } from '@/components/screens/events/EventDetailScreen'
import { EventRankingScreen } from '@/components/screens/events/EventRankingScreen'
import { EventsScreen } from '@/components/screens/events/EventsScreen'
import { NewEventScreen } from '@/components/screens/events/NewEventScreen'
import type { RouteDefinition } from '@/navigation/types'

export type EventsParams = {
  Events: { status?: EventStatus } | undefined
  NewEvent: undefined
  EventDetail: { id: string }
  EditEvent: { id: string }
  EventRanking: { id: string }
}

export const eventsRoutes: RouteDefinition[] = [
  { name: 'Events', path: 'events', component: EventsScreen },
  { name: 'NewEvent', path: 'events/new', component: NewEventScreen },
  { name: 'EventDetail', path: 'events/:id', component: EventDetailScreen },
  { name: 'EditEvent', path: 'events/:id/edit', component: EditEventScreen },
  { name: 'EventRanking', path: 'events/:id/ranking', component: EventRankingScreen },
]
