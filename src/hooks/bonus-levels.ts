import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import {
  bonusLevelsApi,
  type BonusLevel,
  type Simulation,
  type SimulationInput,
} from '@/api/bonus-levels'
import { sendRequest } from '@/api/http'
import { useApiQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

export function useBonusLevels(): UseQueryResult<{ levels: BonusLevel[] }> {
  return useApiQuery(bonusLevelsApi.getLevels())
}

export function useSaveBonusLevels(onSuccess: () => void): Write<BonusLevel[]> {
  const { t } = useTranslation()
  return useWrite({
    request: bonusLevelsApi.saveLevels,
    pin: (levels) => ({
      title: t('levels.pin.title'),
      description:
        levels.length === 0
          ? t('levels.pin.noLevels')
          : t('levels.pin.description', {
              count: levels.length,
              bonusIdr: Math.max(...levels.map(({ bonusIdr }) => bonusIdr)),
            }),
    }),
    successMessage: () => t('levels.saved'),
    onSuccess,
  })
}

/** A read that is sent as a POST, so its key holds the body. Earlier drafts are not cached. */
export function useLevelSimulation(
  input: SimulationInput,
  isEnabled: boolean,
): UseQueryResult<Simulation> {
  const request = bonusLevelsApi.simulateLevels(input)
  return useQuery({
    queryKey: [request.path, input],
    queryFn: ({ signal }) => sendRequest(request, { signal }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}
