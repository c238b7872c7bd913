import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/primitives/Avatar'
import { ListRow } from '@/components/primitives/ListRow'
import { Logo } from '@/components/primitives/Logo'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { RowsSkeleton, Skeleton } from '@/components/primitives/Skeleton'
import { Spinner } from '@/components/primitives/Spinner'
import { Text } from '@/components/primitives/Text'
import { useAskQuestion } from '@/hooks/assistant'
import { useIsOffline } from '@/stores/connectivity'
import { SUGGESTIONS } from './suggestions'

type Props = { onOpenThread: (id: string) => void }

export function AssistantWelcome({ onOpenThread }: Props) {
  const { t } = useTranslation()
  const ask = useAskQuestion(undefined, ({ id }) => onOpenThread(id))
  const isOffline = useIsOffline()
  return (
    <>
      <View className="gap-1 py-4">
        <Logo size={40} />
        <Text role="heading" variant="title" className="mt-3">
          {t('assistant.welcome.title')}
        </Text>
        <Text color="textSecondary">{t('assistant.welcome.description')}</Text>
      </View>
      <SectionLabel label={t('assistant.welcome.suggestions')} />
      <RowGroup>
        {SUGGESTIONS.map(({ topic, icon }) => {
          const question = t(`assistant.suggestions.${topic}.question`)
          return (
            <ListRow
              key={topic}
              leading={<Avatar icon={icon} />}
              title={t(`assistant.suggestions.${topic}.label`)}
              description={question}
              trailing={ask.isPending && ask.input === question ? <Spinner /> : undefined}
              onPress={isOffline ? undefined : () => ask.submit(question)}
            />
          )
        })}
      </RowGroup>
      <Text variant="footnote" color="textSecondary">
        {t('assistant.welcome.disclaimer')}
      </Text>
    </>
  )
}

export function AssistantWelcomeSkeleton() {
  return (
    <>
      <View className="gap-3 py-4">
        <Skeleton className="size-10" />
        <Skeleton className="mt-2 h-6 w-4/5" />
        <Skeleton className="h-4" />
        <Skeleton className="h-4 w-1/4" />
      </View>
      <Skeleton className="mt-2 h-3 w-1/4" />
      <RowsSkeleton rowCount={SUGGESTIONS.length} />
    </>
  )
}
