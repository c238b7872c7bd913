import { useTranslation } from 'react-i18next'
import { FormSkeleton } from '@/components/features/common/FormSkeleton'
import { PendingScreen } from '@/components/sections/PendingScreen'
import { useEvent } from '@/hooks/events'
import { closeForm } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import { EventForm } from './EventForm'

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>) {
  const { t } = useTranslation()
  const query = useEvent(route.params.id)
  if (query.data) return <EventForm key={query.data.id} event={query.data} onSaved={closeForm} />
  return (
    <PendingScreen
      title={t('events.edit')}
      query={query}
      skeleton={<FormSkeleton fieldCount={5} />}
    />
  )
}
