import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Notice } from '@/components/primitives/Notice'
import { Text } from '@/components/primitives/Text'
import { useAnnouncement } from '@/components/primitives/useAnnouncement'
import { formatRecentTime } from '@/lib/dates'
import { useIsOffline } from '@/stores/connectivity'
import { listPendingWrites, usePendingWritesStore } from '@/stores/pending-writes'
import { usePinPromptStore } from '@/stores/pin-prompt'
import type { QueryState } from './QueryContent'

function Strip({ icon, message }: { icon: IconName; message: string }) {
  useAnnouncement(useIsFocused() ? message : undefined)
  return (
    <View
      role="status"
      className="mb-2 flex-row items-center justify-center gap-1.5 bg-warningSurface px-4 py-2"
    >
      <Icon name={icon} size="small" color="warning" />
      <Text variant="footnote" color="warning" className="shrink">
        {message}
      </Text>
    </View>
  )
}

type Props = { query?: QueryState }

/** What the owner must know about a screen's data: offline, not refreshed, or a write unconfirmed. */
export function StatusStrips({ query }: Props) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const pendingTitle = usePendingWritesStore(() => listPendingWrites()[0]?.title)
  const isPinPromptOpen = usePinPromptStore((state) => state.prompt !== null)
  const time = query?.dataUpdatedAt ? formatRecentTime(query.dataUpdatedAt) : undefined
  return (
    <>
      {isOffline && (
        <Strip
          icon="wifi-off"
          message={time ? t('common.offline.bar', { time }) : t('errors.offline')}
        />
      )}
      {pendingTitle && !isPinPromptOpen ? (
        <Strip icon="clock" message={t('pin.outcome.checking', { title: pendingTitle })} />
      ) : null}
      {!isOffline && time && query?.error ? (
        <View className="px-4 pb-2">
          <Notice
            tone="warning"
            message={t('common.refreshFailed', { time })}
            action={{ label: t('common.retry'), onPress: query.refetch }}
          />
        </View>
      ) : null}
    </>
  )
}
