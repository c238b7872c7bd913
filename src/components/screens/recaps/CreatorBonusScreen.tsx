import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { UgcSwitch } from '@/components/features/creators/UgcSwitch'
import { StatementButton } from '@/components/features/exports/StatementButton'
import { BonusHeadline } from '@/components/features/recaps/BonusHeadline'
import { EarningsBreakdown } from '@/components/features/recaps/EarningsBreakdown'
import { LevelProgressCard } from '@/components/features/recaps/LevelProgressCard'
import { RecapStateNotice } from '@/components/features/recaps/RecapStateNotice'
import { BonusDeductions } from '@/components/features/violations/BonusDeductions'
import { CutBonusButton } from '@/components/features/violations/CutBonusButton'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { CardSkeleton, Skeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useBonusDetail } from '@/hooks/recaps'
import { navigateTo } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

const SKELETON = (
  <>
    <CardSkeleton />
    <Skeleton className="h-20" />
    <CardSkeleton lineCount={4} />
  </>
)

export function CreatorBonusScreen({ route }: ScreenProps<'CreatorBonus'>) {
  const { t } = useTranslation()
  const { month, creatorId } = route.params
  const query = useBonusDetail(month, creatorId)
  const { data } = query
  return (
    <ScrollingScreen
      title={data?.creator.displayName ?? t('recaps.bonus.title')}
      query={query}
      actions={
        data && <StatementButton creatorId={creatorId} handle={data.creator.handle} month={month} />
      }
      footer={
        data && (
          <CutBonusButton
            creatorId={creatorId}
            displayName={data.creator.displayName}
            month={month}
            bonusIdr={data.bonusIdr}
            deductionIdr={data.deductionIdr}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {(detail) => (
          <>
            <RecapStateNotice recap={detail} />
            <BonusHeadline detail={detail} />
            <LevelProgressCard detail={detail} />
            <EarningsBreakdown detail={detail} />
            <BonusDeductions
              creatorId={creatorId}
              displayName={detail.creator.displayName}
              month={month}
            />
            <RowGroup>
              <UgcSwitch creator={detail.creator} />
              <ListRow
                title={t('recaps.bonus.openProfile')}
                description={`@${detail.creator.handle}`}
                onPress={() => navigateTo('CreatorProfile', { id: creatorId })}
              />
            </RowGroup>
          </>
        )}
      </QueryContent>
    </ScrollingScreen>
  )
}
