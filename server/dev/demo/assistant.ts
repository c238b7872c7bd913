import { randomUUID } from 'node:crypto'
import type { Context } from '../../src/context.js'
import { loadAgencyData } from '../../src/modules/assistant/agency-data.js'
import { buildPrompt } from '../../src/modules/assistant/prompt.js'
import { aiMessages, aiThreads, type AiMessage } from '../../src/modules/assistant/tables.js'
import { composeAnswer } from '../ai-stand-in/chat-answers.js'
import { rewindClock, type DemoAgency } from './agency.js'

const THREADS = [
  { ageDays: 0.1, title: 'Who should I call this week?', hasSummary: true },
  { ageDays: 1, title: 'Which campaign should I run next?', hasSummary: false },
  { ageDays: 4, title: 'What kind of creators should I recruit?', hasSummary: true },
]

export async function seedAssistant(context: Context, agency: DemoAgency): Promise<void> {
  const agencyData = await loadAgencyData(context, agency.session)
  const recapMonth = agencyData.recap?.month
  for (const { ageDays, title, hasSummary } of THREADS) {
    const history: Pick<AiMessage, 'role' | 'status' | 'text'>[] = [
      { role: 'user', status: 'complete', text: title },
    ]
    for (const isSummary of hasSummary ? [false, true] : [false]) {
      const text = composeAnswer(buildPrompt({ agencyData, history, isSummary, language: 'en' }))
      history.push({ role: isSummary ? 'summary' : 'assistant', status: 'complete', text })
    }

    const agencyId = agency.id
    const threadId = randomUUID()
    const createdAt = rewindClock(context, ageDays).clock.now()
    await context.db
      .insert(aiThreads)
      .values({ id: threadId, agencyId, title, updatedAt: createdAt })
    const fields = { agencyId, threadId, recapMonth, createdAt }
    await context.db
      .insert(aiMessages)
      .values(history.map((message, position) => ({ ...message, ...fields, position })))
  }
}
