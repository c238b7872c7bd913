import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import type { Thread } from '@/api/assistant'
import inputLimits from '@/api/input-limits.json'
import { IconButton } from '@/components/primitives/IconButton'
import { Input } from '@/components/primitives/Input'
import { isGenerating, useThreadAction } from '@/hooks/assistant'
import { useIsOffline } from '@/stores/connectivity'
import { tokens } from '@/tokens/theme'

const MAX_LINE_COUNT = 5
const VERTICAL_PADDING = 24
const BUTTON_CLASSES = 'min-h-12 min-w-12 rounded'

type Props = {
  control: Control<{ question: string }>
  thread: Thread | undefined
  isSending: boolean
  onSend: (question: string) => void
}

/** The text input with Send, or with Stop while a reply is generating. */
export function QuestionInput({ control, thread, isSending, onSend }: Props) {
  const { t } = useTranslation()
  const { value: text, onChange: setText } = useController({ control, name: 'question' }).field
  const isOffline = useIsOffline()
  const stop = useThreadAction('stopReply')
  const { size: fontSize, lineHeight } = tokens.typography.body
  const scaledLineHeight = lineHeight * useWindowDimensions().fontScale
  const getHeight = (lineCount: number): number => lineCount * scaledLineHeight + VERTICAL_PADDING
  return (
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
          isLoading={isSending}
          onPress={() => onSend(text.trim())}
          className={`${BUTTON_CLASSES} bg-accent`}
        />
      )}
    </View>
  )
}
