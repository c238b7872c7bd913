import { useTranslation } from 'react-i18next'
import type { EventStatus } from '@/api/events'
import { WriteButton } from '@/components/features/common/WriteButton'
import {
  EventSummaryCard,
  EventSummaryCardSkeleton,
} from '@/components/features/events/EventSummaryCard'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Tabs } from '@/components/primitives/Tabs'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useEvents } from '@/hooks/events'
import { navigateTo } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

const STATUSES: EventStatus[] = ['running', 'scheduled', 'finished']

export function EventsScreen({ route, navigation }: ScreenProps<'Events'>) {
  const { t } = useTranslation()
  const status = STATUSES.find((status) => status === route.params?.status) ?? 'running'
  const events = useEvents(status)
  return (
    <ScreenFrame
      title={t('common.menu.Events')}
      query={events}
      footer={
        <WriteButton
          label={t('events.new')}
          icon="plus"
          variant="accent"
          size="large"
          onPress={() => navigateTo('NewEvent')}
        />
      }
    >
      <PagedList
        query={events}
        layout="cards"
        getKey={(event) => event.id}
        renderItem={(event) => <EventSummaryCard event={event} />}
        header={
          <Tabs
            options={STATUSES.map((value) => ({ value, label: t(`events.statuses.${value}`) }))}
            value={status}
            onChange={(status) => navigation.setParams({ status })}
          />
        }
        skeleton={[0, 1, 2].map((index) => (
          <EventSummaryCardSkeleton key={index} />
        ))}
        empty={
          <EmptyState
            icon="award"
            title={t(`events.empty.${status}.title`)}
            description={t(`events.empty.${status}.description`)}
          />
        }
      />
    </ScreenFrame>
  )
}
