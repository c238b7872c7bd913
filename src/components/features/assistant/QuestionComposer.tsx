import { useForm } from 'react-hook-form'
import { Keyboard } from 'react-native'
import type { Thread } from '@/api/assistant'
import { isGenerating, useAskQuestion } from '@/hooks/assistant'
import { useIsOffline } from '@/stores/connectivity'
import { FollowUpChips } from './FollowUpChips'
import { QuestionInput } from './QuestionInput'

type Props = {
  threadId: string | undefined
  thread: Thread | undefined
  onOpenThread: (id: string) => void
}

export function QuestionComposer({ threadId, thread, onOpenThread }: Props) {
  const isOffline = useIsOffline()
  const { control, getValues, setValue } = useForm({ defaultValues: { question: '' } })
  const ask = useAskQuestion(threadId, ({ id }, question) => {
    // The input holds another text if a chip sent the question, or if typing has continued.
    if (getValues('question').trim() === question) setValue('question', '')
    onOpenThread(id)
  })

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
      <QuestionInput
        control={control}
        thread={thread}
        isSending={ask.isPending}
        onSend={sendQuestion}
      />
    </>
  )
}
