import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/primitives/Card'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { useIsOffline } from '@/stores/connectivity'
import type { QueryState } from './QueryContent'

type Props<Quote> = {
  title: string
  query: QueryState<Quote>
  /** Set while `query` holds the quote for earlier input. */
  isStale: boolean
  children: (quote: Quote) => ReactNode
}

function QuotePlaceholder({ hasError }: { hasError: boolean }) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  if (isOffline || hasError) {
    return (
      <Text color="textSecondary" className="pt-1">
        {t(isOffline ? 'common.offline.description' : 'common.loadFailed')}
      </Text>
    )
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3 pt-2">
      <Skeleton className="h-4" />
      <Skeleton className="h-4" />
      <Skeleton className="h-3 w-2/3" />
    </View>
  )
}

/** The cost of a form's purchase. `QuoteNotice` shows its error, with the retry, in the footer. */
export function QuoteCard<Quote>({ title, query, isStale, children }: Props<Quote>) {
  return (
    <Card aria-busy={query.isFetching} className={query.data && isStale ? 'opacity-60' : ''}>
      <Text variant="overline">{title}</Text>
      {query.data ? children(query.data) : <QuotePlaceholder hasError={query.error !== null} />}
    </Card>
  )
}
