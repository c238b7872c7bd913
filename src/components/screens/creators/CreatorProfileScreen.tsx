import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { CreatorHeadline } from '@/components/features/creators/CreatorHeadline'
import { CreatorHistory } from '@/components/features/creators/CreatorHistory'
import { CreatorStatusRow } from '@/components/features/creators/CreatorStatusRow'
import { UgcSwitch } from '@/components/features/creators/UgcSwitch'
import { CreatorInsights } from '@/components/features/insights/CreatorInsights'
import { CreatorWithdrawals } from '@/components/features/withdrawals/CreatorWithdrawals'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { CardSkeleton, RowsSkeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useCreatorProfile } from '@/hooks/creators'
import { navigateTo } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

const SKELETON = (
  <>
    <RowsSkeleton rowCount={1} />
    <CardSkeleton />
    <CardSkeleton lineCount={4} />
  </>
)

export function CreatorProfileScreen({ route }: ScreenProps<'CreatorProfile'>) {
  const { t } = useTranslation()
  const { id } = route.params
  const query = useCreatorProfile(id)
  return (
    <ScrollingScreen title={t('creators.title')} query={query}>
      <QueryContent query={query} skeleton={SKELETON}>
        {(profile) => (
          <>
            <CreatorHeadline profile={profile} />
            <CreatorHistory creatorId={id} />
            <CreatorInsights creatorId={id} />
            <SectionLabel label={t('creators.profile.manage')} />
            <RowGroup>
              <UgcSwitch creator={profile} />
              {profile.status !== 'left' && <CreatorStatusRow creator={profile} />}
              <ListRow
                title={t('creators.profile.addViolation')}
                description={t('creators.profile.addViolationDescription')}
                onPress={() => navigateTo('AddViolation', { creatorId: id })}
              />
            </RowGroup>
            <CreatorWithdrawals creatorId={id} />
          </>
        )}
      </QueryContent>
    </ScrollingScreen>
  )
}
