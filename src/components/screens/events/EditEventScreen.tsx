import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useEvent } from '@/hooks/events'
import { closeForm } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import { EventForm } from './EventForm'

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>) {
  const { t } = useTranslation()
  const query = useEvent(route.params.id)
  if (query.data) return <EventForm key={query.data.id} event={query.data} onSaved={closeForm} />
  return (
    <ScrollingScreen title={t('events.edit')} query={query}>
      <QueryContent query={query} skeleton={<CardSkeleton lineCount={4} />}>
        {() => null}
      </QueryContent>
    </ScrollingScreen>
  )
}
