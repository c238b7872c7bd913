import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import type { Prospect } from '@/api/recruiting'
import { Avatar } from '@/components/primitives/Avatar'
import { ListRow } from '@/components/primitives/ListRow'
import { InviteAction } from './InviteAction'
import { CATEGORY_ICONS } from './prospect-options'

/** On a narrower screen the category icon is left out, so that each detail line fits. */
const MIN_WIDTH_FOR_ICON = 360

type Props = { prospect: Prospect }

export function ProspectRow({ prospect }: Props) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const { maskedHandle, maskedContact, category, followerBand, city } = prospect
  const audience = `${t(`recruiting.categories.${category}`)} · ${t(`recruiting.bands.${followerBand}`)}`
  return (
    <ListRow
      title={maskedHandle}
      description={`${audience}\n${[city, maskedContact].filter(Boolean).join(' · ')}`}
      descriptionLineCount={4}
      leading={
        width / fontScale >= MIN_WIDTH_FOR_ICON && <Avatar icon={CATEGORY_ICONS[category]} />
      }
      trailing={<InviteAction key={prospect.id} prospect={prospect} />}
    />
  )
}
