import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/primitives/EmptyState'

type Props = {
  /** Empty if only the status filter excludes everyone. */
  search: string
}

export function NoCreatorsFound({ search }: Props) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="search"
      title={t('creators.noMatch.title')}
      description={search ? t('creators.noMatch.search', { search }) : t('creators.noMatch.status')}
    />
  )
}
