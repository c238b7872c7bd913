import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { InboxItem } from '@/api/notifications'
import { Avatar } from '@/components/primitives/Avatar'
import type { IconName } from '@/components/primitives/Icon'
import { ListRow } from '@/components/primitives/ListRow'
import { formatTime } from '@/lib/dates'

/** By the first segment of `targetRoute`, which says more than an item's `kind`. */
const ICONS: Record<string, IconName> = {
  withdrawals: 'arrow-up-right',
  recap: 'file-text',
  import: 'upload',
  promotions: 'image',
  campaigns: 'film',
  events: 'award',
  transactions: 'credit-card',
  wallet: 'credit-card',
  talent: 'user-plus',
  settings: 'shield',
}

/** Joins the paragraphs, and keeps `Rp` on the same line as its amount. */
function createPreviewText(body: string): string {
  return body.replace(/\s+/g, ' ').replace(/Rp (?=\d)/g, 'Rp\u00A0')
}

type Props = { item: InboxItem; onPress: () => void }

export function InboxRow({ item, onPress }: Props) {
  const { t } = useTranslation()
  const icon = ICONS[item.targetRoute.split(/[/?]/)[1] ?? ''] ?? 'radio'
  const time = formatTime(item.createdAt)
  const label = [!item.read && t('notifications.unread'), item.title, item.body, time]
  return (
    <ListRow
      leading={<Avatar icon={icon} tone={item.read ? 'neutral' : 'accent'} />}
      title={item.title}
      description={createPreviewText(item.body)}
      valueCaption={time}
      trailing={<View className={`mt-2 size-2 rounded-full ${item.read ? '' : 'bg-accent'}`} />}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  )
}
