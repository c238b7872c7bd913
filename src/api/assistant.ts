import { createRequest } from './request'
import type { BodyOf, ItemOf, ResponseOf } from './types'

export type Thread = ResponseOf<'get', '/ai/threads/{id}'>
export type ThreadItem = ItemOf<'/ai/threads'>
export type ThreadMessage = Thread['messages'][number]

export const assistantApi = {
  getStatus: () => createRequest('get', '/ai/status', {}),
  listThreads: () => createRequest('get', '/ai/threads', {}),
  getThread: (id: string) => createRequest('get', '/ai/threads/{id}', { params: { id } }),
  deleteThread: (id: string) => createRequest('delete', '/ai/threads/{id}', { params: { id } }),
  askQuestion: (body: BodyOf<'post', '/ai/chat'>) => createRequest('post', '/ai/chat', { body }),
  summariseThread: (threadId: string) =>
    createRequest('post', '/ai/summary', { body: { threadId } }),
  stopReply: (id: string) => createRequest('post', '/ai/threads/{id}/stop', { params: { id } }),
  retryReply: (id: string) => createRequest('post', '/ai/threads/{id}/retry', { params: { id } }),
}
