import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { ProspectFilter } from '@/api/recruiting'
import { ProspectFilters } from '@/components/features/recruiting/ProspectFilters'
import { ProspectRow } from '@/components/features/recruiting/ProspectRow'
import { EmptyState } from '@/components/primitives/EmptyState'
import { SearchField } from '@/components/primitives/SearchField'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useProspects } from '@/hooks/recruiting'

type Props = { tabs: ReactNode; isInvitedOnly: boolean }

export function ProspectList({ tabs, isInvitedOnly }: Props) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const [filter, setFilter] = useState<ProspectFilter>({})
  const prospects = useProspects(
    isInvitedOnly ? { isInvited: 'true' } : { ...filter, search: search || undefined },
  )
  const isFiltered = Boolean(search || filter.category || filter.followerBand)
  const emptyKey = isInvitedOnly ? 'noInvites' : isFiltered ? 'noMatches' : 'noProspects'
  return (
    <ScreenFrame title={t('common.menu.TalentPool')} query={prospects}>
      <PagedList
        query={prospects}
        getKey={(prospect) => prospect.id}
        renderItem={(prospect) => <ProspectRow prospect={prospect} />}
        header={
          <>
            {tabs}
            {!isInvitedOnly && (
              <>
                <SearchField label={t('recruiting.talent.search')} onSearch={setSearch} />
                <ProspectFilters filter={filter} onChange={setFilter} />
              </>
            )}
          </>
        }
        empty={
          <EmptyState
            icon={isFiltered ? 'search' : 'user-plus'}
            title={t(`recruiting.talent.${emptyKey}.title`)}
            description={t(`recruiting.talent.${emptyKey}.description`)}
          />
        }
      />
    </ScreenFrame>
  )
}
