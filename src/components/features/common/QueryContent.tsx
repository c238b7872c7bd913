import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { describeError, toApiError } from '@/api/errors'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { useIsOffline } from '@/stores/connectivity'

export type QueryState<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isFetching' | 'dataUpdatedAt'
> & {
  refetch: () => Promise<unknown>
}

type Props<Data> = {
  query: QueryState<Data>
  skeleton: ReactNode
  children: (data: Data) => ReactNode
}

/** Renders a query's data, also after a failed refetch, or else its loading, offline or error state. */
export function QueryContent<Data>({ query, skeleton, children }: Props<Data>) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  if (query.data !== undefined) return children(query.data)
  if (isOffline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('common.offline.title')}
        description={t('common.offline.description')}
      />
    )
  }
  if (!query.error) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {skeleton}
      </View>
    )
  }
  if (toApiError(query.error).code === 'not_found') {
    return (
      <EmptyState
        icon="search"
        title={t('common.notFound')}
        description={describeError(query.error)}
      />
    )
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="accent"
      title={t('common.loadFailed')}
      description={describeError(query.error)}
    >
      <Button
        label={t('common.retry')}
        icon="refresh-cw"
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  )
}
