import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import type { Report } from '@/api/reports'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { PendingScreen } from '@/components/sections/PendingScreen'
import { useReport } from '@/hooks/reports'

export type LoadedReport = { report: Report; query: UseQueryResult<Report> }

type Props = { id: string; title: string; children: (loaded: LoadedReport) => ReactNode }

/** Renders the loading, offline or error screen until the report is there, and then `children`. */
export function ReportLoader({ id, title, children }: Props) {
  const query = useReport(id)
  if (query.data) return children({ report: query.data, query })
  const skeleton = (
    <>
      <RowsSkeleton rowCount={3} />
      <RowsSkeleton />
    </>
  )
  return <PendingScreen title={title} query={query} skeleton={skeleton} />
}
