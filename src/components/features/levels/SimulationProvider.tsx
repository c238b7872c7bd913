import { createContext, useContext, useEffect, useState, type ReactNode } from 'react'
import type { BonusLevel, CostComparison, Simulation } from '@/api/bonus-levels'
import type { QueryState } from '@/components/features/common/QueryContent'
import { useLevelSimulation } from '@/hooks/bonus-levels'
import { useIsOffline } from '@/stores/connectivity'
import { levelFormSchema, type LevelForm } from './level-form'

const DEBOUNCE_MS = 400

type SimulationState = {
  query: QueryState<Simulation>
  /** Unset while the draft has an empty or invalid field, or its figures cannot be loaded. */
  comparison: CostComparison | undefined
  isDraftValid: boolean
  selectMonth: (month: string) => void
}

const SimulationContext = createContext<SimulationState | null>(null)

export function useSimulation(): SimulationState {
  const state = useContext(SimulationContext)
  if (!state) throw new Error('useSimulation was called outside SimulationProvider')
  return state
}

function readValidLevels(getValues: LevelForm['getValues']): BonusLevel[] | undefined {
  return levelFormSchema.safeParse(getValues()).data?.levels
}

type Props = { form: LevelForm; children: ReactNode }

/** Simulates the draft once typing pauses. Only the consumers of `useSimulation` re-render. */
export function SimulationProvider({ form: { getValues, subscribe }, children }: Props) {
  const [levels, setLevels] = useState(() => readValidLevels(getValues))
  const [month, selectMonth] = useState<string>()
  const isOffline = useIsOffline()
  const isDraftValid = levels !== undefined
  const query = useLevelSimulation({ levels: levels ?? [], month }, isDraftValid)

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timeout)
        timeout = setTimeout(() => setLevels(readValidLevels(getValues)), DEBOUNCE_MS)
      },
    })
    return () => {
      clearTimeout(timeout)
      unsubscribe()
    }
  }, [getValues, subscribe])

  const isCurrent = isDraftValid && !(isOffline && query.isPlaceholderData)
  const comparison = (isCurrent && query.data?.comparison) || undefined
  return (
    <SimulationContext value={{ query, comparison, isDraftValid, selectMonth }}>
      {children}
    </SimulationContext>
  )
}
