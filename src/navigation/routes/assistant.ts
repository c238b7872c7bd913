import { AssistantScreen } from '@/components/screens/assistant/AssistantScreen'
import { AssistantThreadsScreen } from '@/components/screens/assistant/AssistantThreadsScreen'
import type { RouteDefinition } from '@/navigation/types'

export type AssistantParams = {
  Assistant: { threadId?: string } | undefined
  AssistantThreads: undefined
}

export const assistantRoutes: RouteDefinition[] = [
  { name: 'Assistant', path: 'assistant', component: AssistantScreen },
  { name: 'AssistantThreads', path: 'assistant/chats', component: AssistantThreadsScreen },
]
