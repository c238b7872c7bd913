import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { toApiError } from '@/api/errors'
import { AssistantUnavailable } from '@/components/features/assistant/AssistantUnavailable'
import {
  AssistantWelcome,
  AssistantWelcomeSkeleton,
} from '@/components/features/assistant/AssistantWelcome'
import { QuestionComposer } from '@/components/features/assistant/QuestionComposer'
import { Transcript, TranscriptSkeleton } from '@/components/features/assistant/Transcript'
import { QueryContent, type QueryState } from '@/components/features/common/QueryContent'
import { IconButton } from '@/components/primitives/IconButton'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useAssistantStatus, useThread } from '@/hooks/assistant'
import { navigateTo } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

export function AssistantScreen({ route, navigation }: ScreenProps<'Assistant'>) {
  const { t } = useTranslation()
  const threadId = route.params?.threadId
  const status = useAssistantStatus()
  const thread = useThread(threadId)
  const query: QueryState = threadId ? thread : status
  // An open thread has no retry for a failed status request, so it assumes a configured model.
  const isConfigured = status.data?.isConfigured ?? thread.data !== undefined
  const isThreadDeleted = thread.error !== null && toApiError(thread.error).code === 'not_found'
  const openThread = (id: string | undefined): void => navigation.setParams({ threadId: id })

  useEffect(() => {
    if (isThreadDeleted) navigation.setParams({ threadId: undefined })
  }, [isThreadDeleted, navigation])

  return (
    <ScreenFrame
      title={t('common.menu.Assistant')}
      query={query}
      actions={
        <>
          <IconButton
            icon="clock"
            label={t('assistant.threads.title')}
            onPress={() => navigateTo('AssistantThreads')}
          />
          {threadId ? (
            <IconButton
              icon="edit"
              label={t('assistant.newChat')}
              onPress={() => openThread(undefined)}
            />
          ) : null}
        </>
      }
      footer={
        isConfigured && (
          <QuestionComposer threadId={threadId} thread={thread.data} onOpenThread={openThread} />
        )
      }
    >
      {thread.data ? (
        <Transcript key={thread.data.id} thread={thread.data} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerClassName="gap-3 px-4 pb-12"
        >
          <QueryContent
            query={query}
            skeleton={threadId ? <TranscriptSkeleton /> : <AssistantWelcomeSkeleton />}
          >
            {() =>
              isConfigured ? (
                <AssistantWelcome onOpenThread={openThread} />
              ) : (
                <AssistantUnavailable />
              )
            }
          </QueryContent>
        </ScrollView>
      )}
    </ScreenFrame>
  )
}
