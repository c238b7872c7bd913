import * as Clipboard from 'expo-clipboard'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/primitives/Button'
import { Text } from '@/components/primitives/Text'
import { showToast } from '@/lib/toast'

type Props = {
  /** The finished list. While it is unset, there is nothing to copy. */
  markdown: string | undefined
  children: ReactNode
}

export function ActionPointsCard({ markdown, children }: Props) {
  const { t } = useTranslation()

  async function copyPoints(text: string): Promise<void> {
    await Clipboard.setStringAsync(text.replace(/\*\*/g, ''))
    showToast({ tone: 'success', message: t('assistant.copied') })
  }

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
