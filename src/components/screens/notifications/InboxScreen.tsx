import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { InboxFilter, InboxItem } from '@/api/notifications'
import { WriteButton } from '@/components/features/common/WriteButton'
import { InboxRow } from '@/components/features/notifications/InboxRow'
import { PushInvitation } from '@/components/features/notifications/PushInvitation'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { EmptyState } from '@/components/primitives/EmptyState'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { cacheInboxItem, useInbox, useMarkAllRead, useMarkRead } from '@/hooks/notifications'
import { formatDayLabel } from '@/lib/dates'
import { openTargetRoute } from '@/navigation/target-route'

export function InboxScreen() {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<InboxFilter>('all')
  const inbox = useInbox(filter)
  const markRead = useMarkRead()
  const markAllRead = useMarkAllRead()
  const hasUnreadItems = (useInbox('unread').data ?? []).length > 0

  function openItem(item: InboxItem): void {
    cacheInboxItem(item, inbox.dataUpdatedAt)
    openTargetRoute(item.targetRoute, item.id)
    if (!item.read) markRead.submit(item.id)
  }

  return (
    <ScreenFrame title={t('common.menu.Notifications')} query={inbox}>
      <PagedList
        query={inbox}
        getKey={(item) => item.id}
        getSectionLabel={(item) => formatDayLabel(item.createdAt)}
        renderItem={(item) => <InboxRow item={item} onPress={() => openItem(item)} />}
        header={
          <>
            <PushInvitation />
            <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <ChipGroup<InboxFilter>
                label={t('notifications.filter')}
                layout="wrap"
                options={[
                  { value: 'all', label: t('common.all') },
                  { value: 'unread', label: t('notifications.unread') },
                ]}
                value={filter}
                onChange={setFilter}
              />
              {hasUnreadItems && (
                <WriteButton
                  label={t('notifications.markAllRead')}
                  variant="link"
                  isLoading={markAllRead.isPending}
                  onPress={() => markAllRead.submit()}
                />
              )}
            </View>
          </>
        }
        empty={
          <EmptyState
            icon={filter === 'unread' ? 'check' : 'bell'}
            title={t(`notifications.empty.${filter}`)}
            description={t('notifications.empty.description')}
          />
        }
      />
    </ScreenFrame>
  )
}
