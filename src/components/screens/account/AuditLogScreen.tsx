import { useTranslation } from 'react-i18next'
import { AuditEntryRow } from '@/components/features/account/AuditEntryRow'
import { EmptyState } from '@/components/primitives/EmptyState'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useAuditEntries } from '@/hooks/account'
import { formatDayLabel } from '@/lib/dates'

export function AuditLogScreen() {
  const { t } = useTranslation()
  const entries = useAuditEntries()
  return (
    <ScreenFrame title={t('account.audit.title')} query={entries}>
      <PagedList
        query={entries}
        getKey={(entry) => String(entry.id)}
        getSectionLabel={(entry) => formatDayLabel(entry.createdAt)}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        skeleton={<RowsSkeleton hasAvatar={false} />}
        empty={
          <EmptyState
            icon="list"
            title={t('account.audit.emptyTitle')}
            description={t('account.audit.description')}
          />
        }
      />
    </ScreenFrame>
  )
}
