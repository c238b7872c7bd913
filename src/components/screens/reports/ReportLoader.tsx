import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import type { Report } from '@/api/reports'
import { PendingScreen } from '@/components/sections/PendingScreen'
import { useReport } from '@/hooks/reports'

export type LoadedReport = { report: Report; query: UseQueryResult<Report> }

type Props = {
  id: string
  title: string
  skeleton: ReactNode
  children: (loaded: LoadedReport) => ReactNode
}

/** Renders the loading, offline or error screen until the report has loaded, and then `children`. */
export function ReportLoader({ id, title, skeleton, children }: Props) {
  const query = useReport(id)
  if (query.data) return children({ report: query.data, query })
  return <PendingScreen title={title} query={query} skeleton={skeleton} />
}
