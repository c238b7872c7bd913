import { useTranslation } from 'react-i18next'
import type { ReportVersion } from '@/api/reports'
import { Badge } from '@/components/primitives/Badge'
import { ListRow } from '@/components/primitives/ListRow'
import { formatDateTime } from '@/lib/dates'
import { formatRupiah } from '@/lib/format'

type Props = { version: ReportVersion; onPress: () => void }

export function VersionRow({ version, onPress }: Props) {
  const { t } = useTranslation()
  const { isCurrent, totals } = version
  const title = t('reports.history.version', { version: version.version })
  const description = [
    t(`reports.history.origins.${version.origin}`, { time: formatDateTime(version.importedAt) }),
    version.isProvisional && t('common.provisional'),
  ]
    .filter(Boolean)
    .join(' · ')
  const badgeLabel = isCurrent ? t('reports.history.current') : undefined
  const value = formatRupiah(totals.netIdr)
  return (
    <ListRow
      title={title}
      titleAccessory={badgeLabel ? <Badge label={badgeLabel} tone="success" /> : undefined}
      description={description}
      value={value}
      valueColor={isCurrent ? 'text' : 'textSecondary'}
      valueCaption={t('reports.history.creatorCount', { count: totals.creatorCount })}
      accessibilityLabel={[title, badgeLabel, description, value].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  )
}
