import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ThreadItem } from '@/api/assistant'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { Avatar } from '@/components/primitives/Avatar'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { IconButton } from '@/components/primitives/IconButton'
import { ListRow } from '@/components/primitives/ListRow'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useDeleteThread, useThreads } from '@/hooks/assistant'
import { formatDayLabel, formatTime } from '@/lib/dates'
import { navigateTo } from '@/navigation/navigate'
import { useIsOffline } from '@/stores/connectivity'

function ThreadRow({ thread, onDelete }: { thread: ThreadItem; onDelete: () => void }) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const { id, title, hasSummary, updatedAt } = thread
  const time = formatTime(updatedAt)
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<Avatar icon={hasSummary ? 'list' : 'message-square'} />}
          title={title}
          description={hasSummary ? `${time} · ${t('assistant.actionPoints')}` : time}
          trailing={false}
          onPress={() => navigateTo('Assistant', { threadId: id })}
        />
      </View>
      <IconButton
        icon="trash-2"
        color="textSecondary"
        label={t('assistant.threads.deleteNamed', { title })}
        isDisabled={isOffline}
        onPress={onDelete}
        className="-mr-2.5"
      />
    </View>
  )
}

export function AssistantThreadsScreen() {
  const { t } = useTranslation()
  const threads = useThreads()
  const [threadToDelete, setThreadToDelete] = useState<ThreadItem | null>(null)
  const deletion = useDeleteThread(() => setThreadToDelete(null))
  return (
    <ScreenFrame title={t('assistant.threads.title')} query={threads}>
      <PagedList
        query={threads}
        getKey={(thread) => thread.id}
        getSectionLabel={(thread) => formatDayLabel(thread.updatedAt)}
        renderItem={(thread) => (
          <ThreadRow thread={thread} onDelete={() => setThreadToDelete(thread)} />
        )}
        empty={
          <EmptyState
            icon="message-square"
            title={t('assistant.threads.emptyTitle')}
            description={t('assistant.threads.emptyDescription')}
          >
            <Button
              label={t('assistant.newChat')}
              variant="solid"
              onPress={() => navigateTo('Assistant', { threadId: undefined })}
            />
          </EmptyState>
        }
      />
      <WriteSheet
        title={t('assistant.threads.deleteTitle')}
        description={t('assistant.threads.deleteDescription', { title: threadToDelete?.title })}
        isOpen={threadToDelete !== null}
        onClose={() => setThreadToDelete(null)}
        write={deletion}
        submitLabel={t('assistant.threads.delete')}
        onSubmit={() => threadToDelete && deletion.submit(threadToDelete.id)}
      />
    </ScreenFrame>
  )
}
