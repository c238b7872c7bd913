import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { EventDetail } from '@/api/events'
import { WriteButton } from '@/components/features/common/WriteButton'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { useCancelEvent } from '@/hooks/events'
import { navigateTo } from '@/navigation/navigate'

type Props = { event: EventDetail }

export function ScheduledEventActions({ event: { id, name } }: Props) {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const cancellation = useCancelEvent(id, () => {
    setIsSheetOpen(false)
    navigateTo('Events', { status: 'scheduled' })
  })
  return (
    <>
      <View className="flex-row gap-2">
        <WriteButton
          label={t('events.cancel.action')}
          size="large"
          className="flex-1"
          onPress={() => setIsSheetOpen(true)}
        />
        <WriteButton
          label={t('events.edit')}
          variant="accent"
          size="large"
          className="flex-1"
          onPress={() => navigateTo('EditEvent', { id })}
        />
      </View>
      <WriteSheet
        title={t('events.cancel.title')}
        description={t('events.cancel.description', { name })}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        write={cancellation}
        submitLabel={t('events.cancel.confirm')}
        onSubmit={() => cancellation.submit()}
      />
    </>
  )
}
