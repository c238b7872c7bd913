import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, useWindowDimensions, View } from 'react-native'
import type { Thread } from '@/api/assistant'
import inputLimits from '@/api/input-limits.json'
import { IconButton } from '@/components/primitives/IconButton'
import { Input } from '@/components/primitives/Input'
import { isGenerating, useAskQuestion, useThreadAction } from '@/hooks/assistant'
import { useIsOffline } from '@/stores/connectivity'
import { tokens } from '@/tokens/theme'
import { FollowUpChips } from './FollowUpChips'

const MAX_LINE_COUNT = 5
const VERTICAL_PADDING = 24
const BUTTON_CLASSES = 'min-h-12 min-w-12 rounded'

type Props = {
  threadId: string | undefined
  thread: Thread | undefined
  onOpenThread: (id: string) => void
}

export function QuestionComposer({ threadId, thread, onOpenThread }: Props) {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const isOffline = useIsOffline()
  const stop = useThreadAction('stopReply')
  const ask = useAskQuestion(threadId, ({ id }, question) => {
    setText((text) => (text.trim() === question ? '' : text))
    onOpenThread(id)
  })
  const { size: fontSize, lineHeight } = tokens.typography.body
  const scaledLineHeight = lineHeight * useWindowDimensions().fontScale
  const getHeight = (lineCount: number): number => lineCount * scaledLineHeight + VERTICAL_PADDING

  function sendQuestion(question: string): void {
    Keyboard.dismiss()
    ask.submit(question)
  }

  return (
    <>
      {thread && (
        <FollowUpChips
          thread={thread}
          isDisabled={isOffline || ask.isPending || isGenerating(thread)}
          onAsk={sendQuestion}
        />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Input
            multiline
            label={t('assistant.placeholder')}
            placeholder={t('assistant.placeholder')}
            value={text}
            onChangeText={setText}
            maxLength={inputLimits['post /ai/chat'].text.maxLength}
            style={{
              fontSize,
              minHeight: getHeight(1),
              maxHeight: getHeight(text ? MAX_LINE_COUNT : 1),
            }}
          />
        </View>
        {thread && isGenerating(thread) ? (
          <IconButton
            icon="square"
            color="inverseText"
            label={t('assistant.stop')}
            isDisabled={isOffline}
            isLoading={stop.isPending}
            onPress={() => stop.submit(thread.id)}
            className={`${BUTTON_CLASSES} bg-inverseSurface`}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            color="onAccent"
            label={t('assistant.send')}
            isDisabled={isOffline || !text.trim()}
            isLoading={ask.isPending}
            onPress={() => sendQuestion(text.trim())}
            className={`${BUTTON_CLASSES} bg-accent`}
          />
        )}
      </View>
    </>
  )
}
