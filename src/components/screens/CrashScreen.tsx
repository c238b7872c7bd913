import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { queryClient } from '@/api/query-client'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()

  function restartApp(): void {
    // Cached data that a screen cannot render would cause the same error again.
    queryClient.clear()
    resetErrorBoundary()
  }

  return (
    <View className="flex-1 justify-center bg-background p-4">
      <EmptyState
        icon="alert-circle"
        tone="accent"
        title={t('common.crash.title')}
        description={t('common.crash.description')}
      >
        <Button label={t('common.crash.restart')} variant="accent" onPress={restartApp} />
      </EmptyState>
    </View>
  )
}
