import type { UseQueryResult } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'
import { assistantApi, type Thread, type ThreadItem, type ThreadMessage } from '@/api/assistant'
import { createQueryOptions, invalidateQueries, queryClient } from '@/api/query-client'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useSocketEvent } from './useSocketEvent'
import { useWrite, type Write } from './useWrite'

const THREADS_PATH = '/ai/threads'
const POLL_INTERVAL_MS = 3000

const getThreadKey = (id: string) => createQueryOptions(assistantApi.getThread(id)).queryKey

export const isGenerating = (thread: Thread | undefined): boolean =>
  thread?.messages.at(-1)?.status === 'generating'

function cacheThread(thread: Thread): void {
  queryClient.setQueryData(getThreadKey(thread.id), thread)
}

export function useAssistantStatus(): UseQueryResult<{ isConfigured: boolean }> {
  return useApiQuery(assistantApi.getStatus())
}

export function useThreads(): ListQuery<ThreadItem> {
  return useApiList(assistantApi.listThreads())
}

/** Polls while a reply is generating, which covers a dropped socket and a crashed server. */
export function useThread(id: string | undefined): UseQueryResult<Thread> {
  useSocketEvent('assistant:update', ({ threadId, message: update }) => {
    if (update.status === 'generating') return
    queryClient.setQueryData(
      getThreadKey(threadId),
      (thread) =>
        thread && {
          ...thread,
          messages: thread.messages.map((message) => (message.id === update.id ? update : message)),
        },
    )
    void invalidateQueries(THREADS_PATH)
  })
  return useApiQuery(assistantApi.getThread(id ?? ''), {
    enabled: id !== undefined,
    refetchInterval: (query) => (isGenerating(query.state.data) ? POLL_INTERVAL_MS : false),
  })
}

/** Follows a generating message outside the cache, so that each update renders only that message. */
export function useLiveMessage(message: ThreadMessage): ThreadMessage {
  const [latestUpdate, setLatestUpdate] = useState(message)
  useSocketEvent('assistant:update', ({ message: update }) => {
    if (update.id === message.id) setLatestUpdate(update)
  })
  const isUpdateNewer =
    message.status === 'generating' && latestUpdate.text.length > message.text.length
  return isUpdateNewer ? latestUpdate : message
}

/** Sending the same text again after a failure repeats its `requestId`, so it is asked only once. */
export function useAskQuestion(
  threadId: string | undefined,
  onSuccess: (thread: Thread, text: string) => void,
): Write<string> {
  const attempt = useRef<{ threadId?: string; text: string; requestId: string } | null>(null)
  return useWrite({
    request(text: string) {
      if (attempt.current?.text !== text || attempt.current.threadId !== threadId) {
        attempt.current = { threadId, text, requestId: randomUUID() }
      }
      return assistantApi.askQuestion(attempt.current)
    },
    invalidates: ['/ai'],
    onSuccess(thread, text) {
      attempt.current = null
      cacheThread(thread)
      onSuccess(thread, text)
    },
  })
}

/** The write's input is the thread's id. */
export function useThreadAction(
  action: 'summariseThread' | 'stopReply' | 'retryReply',
): Write<string> {
  return useWrite({ request: assistantApi[action], invalidates: ['/ai'], onSuccess: cacheThread })
}

export function useDeleteThread(onSuccess: () => void): Write<string> {
  return useWrite({
    request: assistantApi.deleteThread,
    invalidates: [THREADS_PATH],
    showsErrorInline: true,
    onSuccess(_result, id) {
      queryClient.removeQueries({ queryKey: getThreadKey(id) })
      onSuccess()
    },
  })
}
