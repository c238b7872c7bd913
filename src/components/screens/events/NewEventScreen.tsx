import { replaceWith } from '@/navigation/navigate'
import { EventForm } from './EventForm'

export function NewEventScreen() {
  return <EventForm onSaved={({ id }) => replaceWith('EventDetail', { id })} />
}
