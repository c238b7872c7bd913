import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NoCreatorsFound } from '@/components/features/creators/NoCreatorsFound'
import { Avatar } from '@/components/primitives/Avatar'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Icon } from '@/components/primitives/Icon'
import { ListRow } from '@/components/primitives/ListRow'
import { SearchField } from '@/components/primitives/SearchField'
import { Spinner } from '@/components/primitives/Spinner'
import { Text } from '@/components/primitives/Text'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useCreators } from '@/hooks/creators'
import { useLinkRow } from '@/hooks/reports'
import { closeForm } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import { useIsOffline } from '@/stores/connectivity'

export function LinkCreatorScreen({ route }: ScreenProps<'LinkCreator'>) {
  const { t } = useTranslation()
  const { id, rowNumber, handle } = route.params
  const [search, setSearch] = useState('')
  const isOffline = useIsOffline()
  const creators = useCreators({ search, sort: 'name' })
  const link = useLinkRow(id, Number(rowNumber), { onSuccess: closeForm })
  return (
    <ScreenFrame title={t('reports.link.title')} query={creators}>
      <PagedList
        query={creators}
        getKey={(creator) => creator.id}
        renderItem={(creator) => (
          <ListRow
            leading={<Avatar name={creator.displayName} />}
            title={creator.displayName}
            description={`@${creator.handle}`}
            trailing={
              link.isPending && link.input === creator.id ? (
                <Spinner />
              ) : (
                !isOffline && <Icon name="link" />
              )
            }
            onPress={isOffline ? undefined : () => link.submit(creator.id)}
          />
        )}
        header={
          <>
            <Text color="textSecondary">
              {handle
                ? t('reports.link.handleQuestion', { handle })
                : t('reports.link.rowQuestion', { rowNumber })}
            </Text>
            <SearchField label={t('creators.search')} onSearch={setSearch} />
          </>
        }
        empty={
          search ? (
            <NoCreatorsFound search={search} />
          ) : (
            <EmptyState
              icon="users"
              title={t('creators.empty.title')}
              description={t('reports.link.emptyDescription')}
            />
          )
        }
      />
    </ScreenFrame>
  )
}
