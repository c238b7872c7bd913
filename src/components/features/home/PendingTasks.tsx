import { useTranslation } from 'react-i18next'
import { useInsightRows } from '@/components/features/insights/useInsightRows'
import { Avatar } from '@/components/primitives/Avatar'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { useBadges } from '@/hooks/home'
import { formatRelativeTime } from '@/lib/dates'
import { navigateTo } from '@/navigation/navigate'

type Props = { hasBonusLevels: boolean }

export function PendingTasks({ hasBonusLevels }: Props) {
  const { t } = useTranslation()
  const {
    pendingWithdrawalCount = 0,
    oldestPendingWithdrawalAt,
    pendingSubmissionCount = 0,
  } = useBadges() ?? {}
  const rows = [
    oldestPendingWithdrawalAt && (
      <ListRow
        key="withdrawals"
        leading={<Avatar icon="arrow-up-right" tone="accent" />}
        title={t('home.pendingTasks.withdrawals', { count: pendingWithdrawalCount })}
        description={t('home.pendingTasks.oldest', {
          time: formatRelativeTime(oldestPendingWithdrawalAt),
        })}
        onPress={() => navigateTo('Withdrawals', { tab: 'pending' })}
      />
    ),
    pendingSubmissionCount > 0 && (
      <ListRow
        key="submissions"
        leading={<Avatar icon="film" tone="warning" />}
        title={t('home.pendingTasks.submissions', { count: pendingSubmissionCount })}
        description={t('home.pendingTasks.submissionsDescription')}
        onPress={() => navigateTo('Campaigns', { status: 'published' })}
      />
    ),
    !hasBonusLevels && (
      <ListRow
        key="levels"
        leading={<Avatar icon="bar-chart-2" />}
        title={t('home.pendingTasks.levels')}
        description={t('home.pendingTasks.levelsDescription')}
        onPress={() => navigateTo('BonusLevels')}
      />
    ),
    ...useInsightRows(),
  ].filter(Boolean)

  if (rows.length === 0) return null
  return (
    <>
      <SectionLabel label={t('home.pendingTasks.title')} />
      <RowGroup>{rows}</RowGroup>
    </>
  )
}
