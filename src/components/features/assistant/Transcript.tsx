import { useEffect, useRef, type ComponentRef } from 'react'
import { View, type NativeScrollEvent } from 'react-native'
import { KeyboardChatScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Thread } from '@/api/assistant'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { AssistantReply } from './AssistantReply'

const END_THRESHOLD = 48

function QuestionBubble({ text }: { text: string }) {
  return (
    <View className="max-w-[85%] self-end rounded bg-inverseSurface px-3 py-2.5">
      <Text color="inverseText" selectable>
        {text}
      </Text>
    </View>
  )
}

export function TranscriptSkeleton() {
  return (
    <>
      <Skeleton className="h-10 w-3/5 self-end" />
      <Skeleton className="mt-2 h-3 w-1/2" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-2/3" />
    </>
  )
}

type Props = { thread: Thread }

/** Follows the growing reply, unless the owner has scrolled up to read. */
export function Transcript({ thread: { id: threadId, messages } }: Props) {
  const insets = useSafeAreaInsets()
  const scrollView = useRef<ComponentRef<typeof KeyboardChatScrollView>>(null)
  const scrollState = useRef({ offset: 0, isFollowing: true })
  const lastMessageId = messages.at(-1)?.id

  useEffect(() => {
    scrollState.current.isFollowing = true
  }, [lastMessageId])

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const { offset, isFollowing } = scrollState.current
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y
    scrollState.current = {
      offset: contentOffset.y,
      isFollowing: distanceToEnd < END_THRESHOLD || (isFollowing && contentOffset.y >= offset),
    }
  }

  function followContent(): void {
    if (scrollState.current.isFollowing) scrollView.current?.scrollToEnd({ animated: false })
  }

  return (
    <KeyboardChatScrollView
      ref={scrollView}
      offset={insets.bottom}
      keyboardLiftBehavior="whenAtEnd"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={16}
      onScroll={(event) => trackScroll(event.nativeEvent)}
      onContentSizeChange={followContent}
    >
      <View className="gap-4 px-4 pb-4">
        {messages.map((message) =>
          message.role === 'user' ? (
            <QuestionBubble key={message.id} text={message.text} />
          ) : (
            <AssistantReply
              key={message.id}
              threadId={threadId}
              message={message}
              isLast={message.id === lastMessageId}
            />
          ),
        )}
      </View>
    </KeyboardChatScrollView>
  )
}
