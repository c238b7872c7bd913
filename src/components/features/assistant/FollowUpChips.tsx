import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import type { Thread } from '@/api/assistant'
import { Chip } from '@/components/primitives/Chip'
import { useThreadAction } from '@/hooks/assistant'
import { SUGGESTIONS } from './suggestions'

type Props = { thread: Thread; isDisabled: boolean; onAsk: (question: string) => void }

export function FollowUpChips({ thread, isDisabled, onAsk }: Props) {
  const { t } = useTranslation()
  const summarise = useThreadAction('summariseThread')
  const lastMessage = thread.messages.at(-1)
  const isSummarised = lastMessage?.role === 'summary' && lastMessage.status === 'complete'
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      <Chip
        icon={isSummarised ? 'check' : 'list'}
        label={t(isSummarised ? 'assistant.summarised' : 'assistant.summarise')}
        isDisabled={isDisabled || isSummarised || summarise.isPending}
        onPress={() => summarise.submit(thread.id)}
      />
      {SUGGESTIONS.map(({ topic }) => (
        <Chip
          key={topic}
          label={t(`assistant.suggestions.${topic}.label`)}
          isDisabled={isDisabled || summarise.isPending}
          onPress={() => onAsk(t(`assistant.suggestions.${topic}.question`))}
        />
      ))}
    </ScrollView>
  )
}
