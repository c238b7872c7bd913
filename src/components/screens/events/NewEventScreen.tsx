import type { EventDetail } from '@/api/events'
import { navigateTo, replaceWith } from '@/navigation/navigate'
import { EventForm } from './EventForm'

/** Going back from the event then shows the tab that lists it. */
function openEvent({ id, status }: EventDetail): void {
  replaceWith('Events', { status })
  navigateTo('EventDetail', { id })
}

export function NewEventScreen() {
  return <EventForm onSaved={openEvent} />
}
