import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/primitives/Button'
import { Text } from '@/components/primitives/Text'
import { useDeviceActions } from '@/hooks/useDeviceActions'

type Props = {
  /** The finished list. While it is unset, there is nothing to copy. */
  markdown: string | undefined
  children: ReactNode
}

export function ActionPointsCard({ markdown, children }: Props) {
  const { t } = useTranslation()
  const { copyText } = useDeviceActions()
  const copyPoints = (text: string): void =>
    copyText(text.replaceAll('**', ''), t('assistant.copied'))
  return (
    <View className="rounded border border-text bg-surface px-4 pb-4 pt-1">
      <View className="min-h-touch flex-row items-center justify-between">
        <Text role="heading" variant="overline">
          {t('assistant.actionPoints')}
        </Text>
        {markdown ? (
          <Button label={t('assistant.copy')} variant="link" onPress={() => copyPoints(markdown)} />
        ) : null}
      </View>
      <View className="gap-2">{children}</View>
    </View>
  )
}
