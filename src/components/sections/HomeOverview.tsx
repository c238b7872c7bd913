import { useTranslation } from 'react-i18next'
import type { HomeSummary } from '@/api/home'
import { MonthBarChart } from '@/components/features/charts/MonthBarChart'
import { BalanceCard } from '@/components/features/common/BalanceCard'
import { WriteButton } from '@/components/features/common/WriteButton'
import { FirstReportCard } from '@/components/features/home/FirstReportCard'
import { HomeStats } from '@/components/features/home/HomeStats'
import { PendingTasks } from '@/components/features/home/PendingTasks'
import { PushInvitation } from '@/components/features/notifications/PushInvitation'
import { BannerCarousel } from '@/components/features/promotions/BannerCarousel'
import { Notice } from '@/components/primitives/Notice'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { navigateTo } from '@/navigation/navigate'

type Props = { summary: HomeSummary }

export function HomeOverview({ summary }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  const { missingReportMonth } = summary
  return (
    <>
      <BalanceCard
        balanceIdr={summary.balanceIdr}
        secondaryAction={
          <WriteButton
            label={t('common.importReport')}
            icon="upload"
            variant="outlineOnInverse"
            onPress={() => navigateTo('ImportReport')}
            className="shrink grow"
          />
        }
      />
      {missingReportMonth && (
        <Notice
          tone="warning"
          icon="calendar"
          message={t('home.reminder')}
          action={{
            label: t('home.import'),
            onPress: () => navigateTo('ImportReport', { month: missingReportMonth }),
          }}
        />
      )}
      <HomeStats summary={summary} />
      {summary.month ? (
        <MonthBarChart months={summary.months} formatAmount={formatAmount} />
      ) : (
        <FirstReportCard />
      )}
      <PendingTasks hasBonusLevels={summary.hasBonusLevels} />
      <PushInvitation />
      <BannerCarousel />
    </>
  )
}
