import type { Request } from 'express'
import { z } from 'zod'
import { defineOwnerRoute } from '../../http/define-route.js'
import { getRequestLanguage } from '../../http/language.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { emptySchema, idParams, idSchema } from '../../http/schemas.js'
import { isAiConfigured } from '../../integrations/ai-client.js'
import type { Session } from '../auth/sessions.js'
import type { ServerModule } from '../module.js'
import { askQuestion, retryReply, summariseThread } from './conversation.js'
import type { Requester } from './reply-start.js'
import { questionInput, replyUpdateEvent, threadItemOutput, threadOutput } from './schemas.js'
import { deleteThread, getThread, listThreads, stopReply } from './threads.js'

function getRequester({ session, request }: { session: Session; request: Request }): Requester {
  return { ...session, language: getRequestLanguage(request) }
}

const getStatus = defineOwnerRoute({
  method: 'get',
  path: '/ai/status',
  summary: 'Tell whether a chat model is configured',
  response: z.object({ isConfigured: z.boolean() }),
  handle: async (context) => ({ isConfigured: isAiConfigured(context.config, 'chat') }),
})

const postQuestion = defineOwnerRoute({
  method: 'post',
  path: '/ai/chat',
  summary: 'Ask a question. The thread is returned at once, with its reply still generating',
  body: questionInput,
  response: threadOutput,
  handle: (context, input) => askQuestion(context, getRequester(input), input.body),
})

const postSummary = defineOwnerRoute({
  method: 'post',
  path: '/ai/summary',
  summary: "Start generating a thread's action points",
  body: z.object({ threadId: idSchema }),
  response: threadOutput,
  handle: (context, input) => summariseThread(context, getRequester(input), input.body.threadId),
})

const getThreads = defineOwnerRoute({
  method: 'get',
  path: '/ai/threads',
  summary: 'List the threads, the most recently used first',
  query: pageQuery,
  response: createPageSchema(threadItemOutput),
  handle: (context, { session, query }) => listThreads(context, session.agencyId, query),
})

const getThreadById = defineOwnerRoute({
  method: 'get',
  path: '/ai/threads/{id}',
  summary: 'Get a thread with its messages',
  params: idParams,
  response: threadOutput,
  handle: (context, { session, params }) => getThread(context, session.agencyId, params.id),
})

const deleteThreadById = defineOwnerRoute({
  method: 'delete',
  path: '/ai/threads/{id}',
  summary: 'Delete a thread',
  params: idParams,
  response: emptySchema,
  async handle(context, { session, params }) {
    await deleteThread(context, session.agencyId, params.id)
    return {}
  },
})

const postStop = defineOwnerRoute({
  method: 'post',
  path: '/ai/threads/{id}/stop',
  summary: "Stop the thread's reply and keep its text so far",
  params: idParams,
  response: threadOutput,
  handle: (context, { session, params }) => stopReply(context, session.agencyId, params.id),
})

const postRetry = defineOwnerRoute({
  method: 'post',
  path: '/ai/threads/{id}/retry',
  summary: "Generate the thread's last reply again if it was stopped or failed",
  params: idParams,
  response: threadOutput,
  handle: (context, input) => retryReply(context, getRequester(input), input.params.id),
})

export const assistantModule: ServerModule = {
  name: 'assistant',
  routes: [
    getStatus,
    postQuestion,
    postSummary,
    getThreads,
    getThreadById,
    deleteThreadById,
    postStop,
    postRetry,
  ],
  socketEvents: [replyUpdateEvent],
}
