import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { LinkRow } from '@/components/features/recruiting/LinkRow'
import { ReferralCard, ReferralCardSkeleton } from '@/components/features/recruiting/ReferralCard'
import { Avatar } from '@/components/primitives/Avatar'
import { Button } from '@/components/primitives/Button'
import { IconButton } from '@/components/primitives/IconButton'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useOwner } from '@/hooks/account'
import { useWebsite } from '@/hooks/recruiting'
import { useBrowser } from '@/hooks/useBrowser'
import { useDeviceActions } from '@/hooks/useDeviceActions'
import { navigateTo } from '@/navigation/navigate'

export function ShareLinksScreen() {
  const { t } = useTranslation()
  const { name } = useOwner().agency
  const query = useWebsite()
  const { openUrl } = useBrowser()
  const { shareText } = useDeviceActions()
  const website = query.data
  const createInvitation = (url: string): string => t('recruiting.share.invitation', { name, url })
  return (
    <ScrollingScreen
      title={t('common.menu.Share')}
      query={query}
      actions={
        website && (
          <IconButton
            icon="external-link"
            label={t('recruiting.share.openWebsite')}
            onPress={() => openUrl(website.websiteUrl)}
          />
        )
      }
      footer={
        website && (
          <Button
            label={t('recruiting.share.shareReferral')}
            icon="share-2"
            variant="accent"
            size="large"
            onPress={() => shareText(createInvitation(website.referralUrl))}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <ReferralCardSkeleton />
            <RowsSkeleton rowCount={4} />
          </>
        }
      >
        {(website) => (
          <>
            <ReferralCard website={website} />
            <RowGroup>
              <LinkRow
                name={t('recruiting.share.referralLink')}
                url={website.referralUrl}
                shareMessage={createInvitation(website.referralUrl)}
              />
              <LinkRow
                name={t('recruiting.share.website')}
                url={website.websiteUrl}
                shareMessage={`${name}: ${website.websiteUrl}`}
              />
            </RowGroup>
            <RowGroup>
              <ListRow
                title={t('recruiting.share.applications', { count: website.applicationCount })}
                description={t('recruiting.share.referred', {
                  referredCount: website.referredApplicationCount,
                })}
                leading={<Avatar icon="user-plus" />}
                onPress={() => navigateTo('TalentPool', { tab: 'applicants' })}
              />
              <ListRow
                title={t('recruiting.website.title')}
                description={t('recruiting.website.summary')}
                leading={<Avatar icon="edit-3" />}
                onPress={() => navigateTo('WebsiteSettings')}
              />
            </RowGroup>
          </>
        )}
      </QueryContent>
    </ScrollingScreen>
  )
}
