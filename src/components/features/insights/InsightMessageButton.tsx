import { useTranslation } from 'react-i18next'
import type { CreatorInsight } from '@/api/insights'
import { IconButton } from '@/components/primitives/IconButton'
import { showToast } from '@/lib/toast'
import { useServices } from '@/services/services'
import { describeInsight } from './insight-texts'

type Props = { item: CreatorInsight }

/** Opens the share sheet with a message to the creator about the insight. */
export function InsightMessageButton({ item }: Props) {
  const { t } = useTranslation()
  const { share } = useServices()

  function shareMessage(): void {
    share
      .shareText(describeInsight(t, item).message)
      .catch(() => showToast({ tone: 'error', message: t('errors.unexpected') }))
  }

  return (
    <IconButton
      icon="send"
      label={t('insights.sendMessage', { name: item.displayName })}
      onPress={shareMessage}
      className="-mr-2.5"
    />
  )
}
