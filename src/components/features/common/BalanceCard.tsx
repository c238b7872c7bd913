import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { navigateTo } from '@/navigation/navigate'
import { PrivacyButton } from './PrivacyButton'
import { WriteButton } from './WriteButton'

type Props = { balanceIdr: number; caption?: string; secondaryAction?: ReactNode }

export function BalanceCard({ balanceIdr, caption, secondaryAction }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  return (
    <Card variant="inverse">
      <Text variant="overline" color="inverseTextSecondary" className="mb-1">
        {t('common.activeBalance')}
      </Text>
      <Figure value={formatAmount(balanceIdr)} color="inverseText" />
      {caption ? (
        <Text variant="footnote" color="inverseTextSecondary">
          {caption}
        </Text>
      ) : null}
      <View className="mt-3 flex-row gap-2">
        <WriteButton
          label={t('common.topUp')}
          icon="plus"
          variant="solidOnInverse"
          onPress={() => navigateTo('TopUp')}
          className="grow"
        />
        {secondaryAction}
      </View>
      <PrivacyButton color="inverseText" className="absolute right-1 top-0.5" />
    </Card>
  )
}

export function BalanceCardSkeleton({ hasCaption }: { hasCaption?: boolean }) {
  return (
    <Card className="gap-3">
      <Skeleton className="h-3 w-1/3" />
      <View className="gap-1.5">
        <Skeleton className="h-[34px] w-2/3" />
        {hasCaption && <Skeleton className="h-3 w-1/2" />}
      </View>
      <Skeleton className="h-touch" />
    </Card>
  )
}
