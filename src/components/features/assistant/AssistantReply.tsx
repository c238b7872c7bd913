import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ThreadMessage } from '@/api/assistant'
import { Logo } from '@/components/primitives/Logo'
import { Notice } from '@/components/primitives/Notice'
import { Spinner } from '@/components/primitives/Spinner'
import { Text } from '@/components/primitives/Text'
import { useLiveMessage, useThreadAction } from '@/hooks/assistant'
import { useIsOffline } from '@/stores/connectivity'
import { ActionPointsCard } from './ActionPointsCard'
import { RichText } from './RichText'

type Props = { threadId: string; message: ThreadMessage; isLast: boolean }

function ReplyStatus({ threadId, message: { status, text }, isLast }: Props) {
  const { t } = useTranslation()
  const retry = useThreadAction('retryReply')
  const isOffline = useIsOffline()
  if (status === 'complete') return null
  if (status === 'generating' || retry.isPending) {
    return (
      <View role="status" className="flex-row items-center gap-2">
        <Spinner />
        <Text variant="footnote" color="textSecondary">
          {t(text ? 'assistant.writing' : 'assistant.thinking')}
        </Text>
      </View>
    )
  }
  const action = { label: t('common.retry'), onPress: () => retry.submit(threadId) }
  return (
    <Notice
      tone={status === 'failed' ? 'accent' : 'neutral'}
      message={t(`assistant.${status}`)}
      action={isLast && !isOffline ? action : undefined}
    />
  )
}

export const AssistantReply = memo(function AssistantReply(props: Props) {
  const { t } = useTranslation()
  const message = useLiveMessage(props.message)
  const { role, status, text, recapMonth } = message
  const content = (
    <>
      {text ? <RichText markdown={text} /> : null}
      <ReplyStatus {...props} message={message} />
    </>
  )
  if (role === 'summary') {
    return (
      <ActionPointsCard markdown={status === 'complete' ? text : undefined}>
        {content}
      </ActionPointsCard>
    )
  }
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Logo size={18} />
        <Text variant="overline" className="shrink">
          {recapMonth ? t('assistant.source', { month: recapMonth }) : t('common.menu.Assistant')}
        </Text>
      </View>
      {content}
    </View>
  )
})
