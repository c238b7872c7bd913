import type { ReactNode } from 'react'
import { QueryContent, type QueryState } from '@/components/features/common/QueryContent'
import { ScrollingScreen } from './ScrollingScreen'

type Props = { title: string; query: QueryState; skeleton: ReactNode }

/** The loading, offline and error states of a screen whose frame depends on the query's data. */
export function PendingScreen({ title, query, skeleton }: Props) {
  return (
    <ScrollingScreen title={title} query={query}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => null}
      </QueryContent>
    </ScrollingScreen>
  )
}
