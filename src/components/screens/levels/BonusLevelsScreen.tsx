import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { BonusLevel } from '@/api/bonus-levels'
import type { QueryState } from '@/components/features/common/QueryContent'
import { useLevelForm, type LevelForm } from '@/components/features/levels/level-form'
import { LevelCardSkeleton } from '@/components/features/levels/LevelCard'
import { LevelFormFooter } from '@/components/features/levels/LevelFormFooter'
import { LevelTable } from '@/components/features/levels/LevelTable'
import { SimulationProvider } from '@/components/features/levels/SimulationProvider'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { PendingScreen } from '@/components/sections/PendingScreen'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useBonusLevels } from '@/hooks/bonus-levels'

const SKELETON = (
  <>
    <CardSkeleton lineCount={5} />
    <LevelCardSkeleton />
    <LevelCardSkeleton />
  </>
)

type FrameProps = {
  form: LevelForm
  hasSavedLevels: boolean
  query: QueryState
  children: ReactNode
}

/** The footer is hidden while both the saved table and the draft are empty. */
function LevelFrame({ form, hasSavedLevels, query, children }: FrameProps) {
  const { t } = useTranslation()
  const hasDraftLevels = useWatch({
    control: form.control,
    compute: ({ levels }) => levels.length > 0,
  })
  const footer = (hasSavedLevels || hasDraftLevels) && <LevelFormFooter form={form} />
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
  return <PendingScreen title={t('levels.title')} query={query} skeleton={SKELETON} />
}
