import { formatRupiah } from '../../src/lib/money.js'
import type { AgencyData } from '../../src/modules/assistant/agency-data.js'
import { SUMMARY_REQUEST, type PromptMessage } from '../../src/modules/assistant/prompt.js'
import type { InsightKind } from '../../src/modules/insights/schemas.js'
import { ENGLISH_TEXTS, INDONESIAN_TEXTS, type AnswerTexts } from './chat-texts.js'

type Data = Partial<AgencyData>
type Creator = AgencyData['insights'][number]['creators'][number]

function describeCreator(creator: Creator, texts: AnswerTexts): string {
  const name = `**${creator.name}**`
  switch (creator.kind) {
    case 'near_level':
    case 'on_pace': {
      const { diamonds, liveMinutes, validDays } = creator.shortfall
      const gaps = [diamonds, liveMinutes, validDays].flatMap((value, index) =>
        value > 0 ? `${value.toLocaleString('id-ID')} ${texts.units[index]}` : [],
      )
      return texts.describeShortfall(name, gaps.join(', '), creator.level)
    }
    case 'declining':
      return texts.describeDecline(name, -creator.changePct)
    case 'stopped':
      return texts.describeStop(name)
    case 'rising':
      return texts.describeRise(name, creator.changePct)
    case 'top_earner':
      return texts.describeTopEarner(name, creator.sharePct.toLocaleString('id-ID'))
  }
}

function describeCreators(data: Data, texts: AnswerTexts, kinds: InsightKind[]): string[] {
  return (data.insights ?? [])
    .filter(({ kind }) => kinds.includes(kind))
    .flatMap(({ creators }) => creators.slice(0, 1))
    .map((creator) => describeCreator(creator, texts))
}

/** Returns the answer's opening line, followed by its points. */
function composeLines(question: string, data: Data, texts: AnswerTexts): string[] {
  if (/campaign|kampanye/i.test(question)) {
    const reviews = (data.campaigns ?? [])
      .filter(({ status }) => status === 'published')
      .slice(0, 1)
      .map(({ title, approvedCount, quota }) => texts.describeCampaign(title, approvedCount, quota))
    return [...texts.campaigns, ...reviews, ...describeCreators(data, texts, ['rising'])]
  }
  if (/recruit|rekrut/i.test(question)) {
    const share = data.topFiveIncomeSharePct?.toLocaleString('id-ID')
    return [...texts.recruiting, ...(share ? [texts.describeConcentration(share)] : [])]
  }
  if (!data.recap) return texts.noRecap
  if (/call|hubungi/i.test(question)) {
    const points = describeCreators(data, texts, ['near_level', 'on_pace', 'declining', 'stopped'])
    if (points.length > 0) return [texts.calls, ...points]
  }
  const { commissionIdr, creatorCount } = data.recap
  return [
    texts.describeIncome(formatRupiah(BigInt(commissionIdr)), creatorCount),
    ...describeCreators(data, texts, ['near_level', 'declining', 'rising', 'top_earner']),
    texts.runEvent,
  ]
}

/** Writes an answer by fixed rules, from nothing but the prompt in `messages`. */
export function composeAnswer(messages: PromptMessage[]): string {
  const getContents = (role: PromptMessage['role']): string[] =>
    messages.filter((message) => message.role === role).map(({ content }) => content)
  const isIndonesian = getContents('system').join().includes('Answer in Indonesian')
  const texts = isIndonesian ? INDONESIAN_TEXTS : ENGLISH_TEXTS
  const question = getContents('user').at(-1)?.split('\n\n').at(-1) ?? ''

  if (question === SUMMARY_REQUEST) {
    const points = getContents('assistant').flatMap(
      (reply) => reply.match(/^- .+/gm)?.slice(0, 2) ?? [],
    )
    return [...new Set(points)].slice(-7).join('\n') || `- ${texts.runEvent}`
  }
  const json = /<agency_data>(.*?)<\/agency_data>/s.exec(getContents('user').join())?.[1]
  const [opening, ...points] = composeLines(question, JSON.parse(json ?? '{}'), texts)
  const list = points.map((point) => `- ${point}`).join('\n')
  return `**${opening}**\n\n${list}\n\n_${texts.label}_`
}
