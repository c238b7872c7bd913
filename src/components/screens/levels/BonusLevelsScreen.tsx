import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { BonusLevel } from '@/api/bonus-levels'
import { QueryContent, type QueryState } from '@/components/features/common/QueryContent'
import { useLevelForm, type LevelForm } from '@/components/features/levels/level-form'
import { LevelFormFooter } from '@/components/features/levels/LevelFormFooter'
import { LevelTable } from '@/components/features/levels/LevelTable'
import { SimulationProvider } from '@/components/features/levels/SimulationProvider'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useBonusLevels } from '@/hooks/bonus-levels'

type FrameProps = {
  form: LevelForm
  hasSavedLevels: boolean
  query: QueryState
  children: ReactNode
}

/** Subscribes to `isDirty` apart from `children`, so that the first keystroke does not render them. */
function LevelFrame({ form, hasSavedLevels, query, children }: FrameProps) {
  const { t } = useTranslation()
  const { isDirty } = useFormState({ control: form.control })
  const footer = (hasSavedLevels || isDirty) && <LevelFormFooter form={form} />
  return (
    <ScrollingScreen title={t('levels.title')} query={query} footer={footer}>
      {children}
    </ScrollingScreen>
  )
}

function LevelEditor({ savedLevels, query }: { savedLevels: BonusLevel[]; query: QueryState }) {
  const form = useLevelForm(savedLevels)
  return (
    <SimulationProvider form={form}>
      <LevelFrame form={form} hasSavedLevels={savedLevels.length > 0} query={query}>
        <LevelTable form={form} />
      </LevelFrame>
    </SimulationProvider>
  )
}

export function BonusLevelsScreen() {
  const { t } = useTranslation()
  const query = useBonusLevels()
  if (query.data) return <LevelEditor savedLevels={query.data.levels} query={query} />
  const skeleton = [5, 3, 3].map((lineCount, index) => (
    <CardSkeleton key={index} lineCount={lineCount} />
  ))
  return (
    <ScrollingScreen title={t('levels.title')} query={query}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => null}
      </QueryContent>
    </ScrollingScreen>
  )
}
