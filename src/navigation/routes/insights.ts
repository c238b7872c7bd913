import { AssistantScreen } from '@/components/screens/assistant/AssistantScreen'
import { AssistantThreadsScreen } from '@/components/screens/assistant/AssistantThreadsScreen'
import { BonusLevelsScreen } from '@/components/screens/levels/BonusLevelsScreen'
import type { RouteDefinition } from '@/navigation/types'

export type InsightsParams = {
  BonusLevels: undefined
  Assistant: { threadId?: string } | undefined
  AssistantThreads: undefined
}

export const insightsRoutes: RouteDefinition[] = [
  { name: 'BonusLevels', path: 'bonus-levels', component: BonusLevelsScreen },
  { name: 'Assistant', path: 'assistant', component: AssistantScreen },
  { name: 'AssistantThreads', path: 'assistant/chats', component: AssistantThreadsScreen },
]
