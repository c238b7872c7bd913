import { useTranslation } from 'react-i18next'
import type { CreatorInsight } from '@/api/insights'
import { IconButton } from '@/components/primitives/IconButton'
import { useDeviceActions } from '@/hooks/useDeviceActions'
import { describeInsight } from './insight-texts'

type Props = { item: CreatorInsight }

/** Opens the share sheet with a message to the creator about the insight. */
export function InsightMessageButton({ item }: Props) {
  const { t } = useTranslation()
  const { shareText } = useDeviceActions()
  return (
    <IconButton
      icon="send"
      label={t('insights.sendMessage', { name: item.displayName })}
      onPress={() => shareText(describeInsight(t, item).message)}
      className="-mr-2.5"
    />
  )
}
