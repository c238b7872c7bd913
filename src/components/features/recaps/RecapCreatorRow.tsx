import { useTranslation } from 'react-i18next'
import type { RecapRow } from '@/api/recaps'
import { RowAvatar } from '@/components/features/creators/RowAvatar'
import { ListRow } from '@/components/primitives/ListRow'
import { formatCompactInteger, formatHours, formatRupiah } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'
import { LevelBadge } from './LevelBadge'

type Props = { month: string; row: RecapRow; showsHours: boolean }

export function RecapCreatorRow({ month, row, showsHours }: Props) {
  const { t } = useTranslation()
  const { creatorId, displayName, levelReached: level } = row
  const performance = showsHours
    ? t('recaps.row.hours', { hours: formatHours(row.liveMinutes) })
    : t('recaps.row.diamonds', { diamonds: row.diamonds })
  const net = formatRupiah(row.netIdr)
  const commission = t('recaps.row.commission', { amount: formatCompactInteger(row.commissionIdr) })
  const levelLabel = level !== null && t('recaps.level', { level })
  return (
    <ListRow
      leading={<RowAvatar name={displayName} />}
      title={displayName}
      titleAccessory={<LevelBadge level={level} />}
      description={performance}
      value={net}
      valueCaption={commission}
      accessibilityLabel={[displayName, levelLabel, performance, net, commission]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigateTo('CreatorBonus', { month, creatorId })}
    />
  )
}
