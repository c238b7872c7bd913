import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { HomeSkeleton } from '@/components/features/home/HomeSkeleton'
import { IconButton } from '@/components/primitives/IconButton'
import { HomeOverview } from '@/components/sections/HomeOverview'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useOwner } from '@/hooks/account'
import { useBadges, useHomeSummary } from '@/hooks/home'
import { navigateTo } from '@/navigation/navigate'

function InboxButton() {
  const { t } = useTranslation()
  const count = useBadges()?.unreadNotificationCount ?? 0
  const label = count > 0 ? t('home.unreadNotifications', { count }) : t('home.notifications')
  return (
    <IconButton
      icon="bell"
      label={label}
      hasDot={count > 0}
      onPress={() => navigateTo('Notifications')}
    />
  )
}

export function HomeScreen() {
  const { agency } = useOwner()
  const summary = useHomeSummary()
  return (
    <ScrollingScreen title={agency.name} actions={<InboxButton />} query={summary}>
      <QueryContent query={summary} skeleton={<HomeSkeleton />}>
        {(summary) => <HomeOverview summary={summary} />}
      </QueryContent>
    </ScrollingScreen>
  )
}
