import type { UseQueryResult } from '@tanstack/react-query'
import { exportsApi, type StatementKey } from '@/api/exports'
import { useApiQuery } from './useApiQuery'

export function useStatementText(
  key: StatementKey,
  enabled: boolean,
): UseQueryResult<{ text: string }> {
  return useApiQuery(exportsApi.getStatementText(key), { enabled, keepsPreviousData: true })
}
