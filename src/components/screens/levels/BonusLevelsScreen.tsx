import { useTranslation } from 'react-i18next'
import type { BonusLevel } from '@/api/bonus-levels'
import { QueryContent, type QueryState } from '@/components/features/common/QueryContent'
import { useLevelForm } from '@/components/features/levels/level-form'
import { LevelFormFooter } from '@/components/features/levels/LevelFormFooter'
import { LevelTable } from '@/components/features/levels/LevelTable'
import { SimulationProvider } from '@/components/features/levels/SimulationProvider'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useBonusLevels } from '@/hooks/bonus-levels'

function LevelEditor({ savedLevels, query }: { savedLevels: BonusLevel[]; query: QueryState }) {
  const { t } = useTranslation()
  const form = useLevelForm(savedLevels)
  return (
    <SimulationProvider form={form}>
      <ScrollingScreen
        title={t('levels.title')}
        query={query}
        footer={<LevelFormFooter form={form} />}
      >
        <LevelTable form={form} />
      </ScrollingScreen>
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
