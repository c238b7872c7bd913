import { useTranslation } from 'react-i18next'
import type { CreatorListItem } from '@/api/creators'
import { LevelBadge } from '@/components/features/recaps/LevelBadge'
import { ListRow } from '@/components/primitives/ListRow'
import { formatInteger } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'
import { CreatorStatusBadge } from './CreatorStatusBadge'
import { RowAvatar } from './RowAvatar'

type Props = { creator: CreatorListItem }

export function CreatorRow({ creator }: Props) {
  const { t } = useTranslation()
  const { id, displayName, status, diamonds } = creator
  const description = `@${creator.handle}${creator.ugcEnabled ? '' : ` · ${t('creators.ugc.offShort')}`}`
  const diamondsLabel =
    diamonds === null ? t('creators.notInReport') : t('recaps.row.diamonds', { diamonds })
  return (
    <ListRow
      leading={<RowAvatar name={displayName} />}
      title={displayName}
      titleAccessory={<LevelBadge level={creator.levelReached} />}
      description={description}
      descriptionLineCount={1}
      value={diamonds === null ? '–' : formatInteger(diamonds)}
      trailing={<CreatorStatusBadge status={status} />}
      accessibilityLabel={[
        displayName,
        description,
        t(`creators.status.${status}`),
        diamondsLabel,
      ].join(', ')}
      onPress={() => navigateTo('CreatorProfile', { id })}
    />
  )
}
