import { useTranslation } from 'react-i18next'
import { WithdrawalRow } from '@/components/features/withdrawals/WithdrawalRow'
import { EmptyState } from '@/components/primitives/EmptyState'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useWithdrawalHistory } from '@/hooks/withdrawals'
import type { ScreenProps } from '@/navigation/types'

export function WithdrawalHistoryScreen({ route }: ScreenProps<'WithdrawalHistory'>) {
  const { t } = useTranslation()
  const history = useWithdrawalHistory(route.params.creatorId)
  const displayName = history.data?.[0]?.displayName
  return (
    <ScreenFrame title={t('withdrawals.history.all.title')} query={history}>
      <PagedList
        query={history}
        header={displayName ? <SectionLabel label={displayName} /> : null}
        getKey={({ id }) => id}
        renderItem={(withdrawal) => <WithdrawalRow withdrawal={withdrawal} titleBy="date" />}
        skeleton={<RowsSkeleton hasAvatar={false} />}
        empty={
          <EmptyState
            icon="arrow-up-right"
            title={t('withdrawals.history.all.empty')}
            description={t('withdrawals.empty.pending.description')}
          />
        }
      />
    </ScreenFrame>
  )
}
