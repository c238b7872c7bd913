import { useTranslation } from 'react-i18next'
import { PrivacyButton } from '@/components/features/common/PrivacyButton'
import { QueryContent } from '@/components/features/common/QueryContent'
import { CashFlowBreakdown } from '@/components/features/wallet/CashFlowBreakdown'
import { Button } from '@/components/primitives/Button'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useCashFlow } from '@/hooks/wallet'
import { navigateTo } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

export function CashFlowScreen({ route }: ScreenProps<'CashFlow'>) {
  const { t } = useTranslation()
  const { month } = route.params
  const query = useCashFlow(month)
  return (
    <ScrollingScreen
      title={t('wallet.cashFlow.title')}
      query={query}
      actions={<PrivacyButton />}
      footer={
        <Button
          label={t('wallet.cashFlow.openHistory')}
          icon="list"
          size="large"
          onPress={() => navigateTo('Wallet', { month })}
        />
      }
    >
      <QueryContent query={query} skeleton={<CardSkeleton lineCount={4} />}>
        {(cashFlow) => <CashFlowBreakdown cashFlow={cashFlow} />}
      </QueryContent>
    </ScrollingScreen>
  )
}
