import { useTranslation } from 'react-i18next'
import type { BonusPreview } from '@/api/withdrawals'
import { InsufficientBalanceNotice } from '@/components/features/common/InsufficientBalanceNotice'
import { QueryContent } from '@/components/features/common/QueryContent'
import { WriteButton } from '@/components/features/common/WriteButton'
import { BonusPreviewCard } from '@/components/features/withdrawals/BonusPreviewCard'
import { CreatorPayoutRow } from '@/components/features/withdrawals/CreatorPayoutRow'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Notice } from '@/components/primitives/Notice'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { CardSkeleton, RowsSkeleton } from '@/components/primitives/Skeleton'
import { ValueRow } from '@/components/primitives/ValueRow'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useBonusPreview, useCreatorPayouts, usePayBonuses } from '@/hooks/withdrawals'
import { formatRupiah } from '@/lib/format'
import { closeForm, navigateTo } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

function PaymentFooter({ month, preview }: { month: string; preview: BonusPreview }) {
  const { t } = useTranslation()
  const payment = usePayBonuses(month, closeForm)
  const { totalIdr, balanceIdr, shortfallIdr } = preview
  if (totalIdr === 0) {
    return <Notice tone="success" message={t('withdrawals.errors.no_bonus_to_pay', { month })} />
  }
  return (
    <>
      {shortfallIdr > 0 ? (
        <InsufficientBalanceNotice shortfallIdr={shortfallIdr} />
      ) : (
        <ValueRow
          label={t('withdrawals.bonuses.balanceAfter')}
          value={formatRupiah(balanceIdr - totalIdr)}
        />
      )}
      <WriteButton
        label={t('withdrawals.bonuses.pay', { totalIdr })}
        variant="accent"
        size="large"
        isDisabled={shortfallIdr > 0}
        isLoading={payment.isPending}
        onPress={() => payment.submit(preview)}
      />
    </>
  )
}

function UnpayableMonth({ month, preview }: { month: string; preview: BonusPreview }) {
  const { t } = useTranslation()
  const cause = preview.blocker ?? 'no_bonus'
  return (
    <EmptyState
      icon={cause === 'provisional' ? 'clock' : 'award'}
      title={t(`withdrawals.bonuses.unpayable.${cause}.title`)}
      description={t(`withdrawals.bonuses.unpayable.${cause}.description`, { month })}
    >
      <Button
        label={t('withdrawals.bonuses.openRecap')}
        onPress={() => navigateTo('Recap', { month })}
      />
    </EmptyState>
  )
}

export function PayBonusesScreen({ route }: ScreenProps<'PayBonuses'>) {
  const { t } = useTranslation()
  const { month } = route.params
  const query = useBonusPreview(month)
  const payouts = useCreatorPayouts(month)
  const preview = query.data
  const title = t('withdrawals.bonuses.title')

  if (!preview || preview.blocker || preview.bonusIdr === 0) {
    return (
      <ScrollingScreen title={title} query={query}>
        <QueryContent
          query={query}
          skeleton={
            <>
              <CardSkeleton lineCount={4} />
              <RowsSkeleton />
            </>
          }
        >
          {(data) => <UnpayableMonth month={month} preview={data} />}
        </QueryContent>
      </ScrollingScreen>
    )
  }
  return (
    <ScreenFrame
      title={title}
      query={query}
      footer={<PaymentFooter month={month} preview={preview} />}
    >
      <PagedList
        query={payouts}
        getKey={({ creatorId }) => creatorId}
        renderItem={(payout) => <CreatorPayoutRow month={month} payout={payout} />}
        header={
          <>
            <BonusPreviewCard month={month} preview={preview} />
            <SectionLabel label={t('withdrawals.bonuses.creators')} />
          </>
        }
        empty={null}
      />
    </ScreenFrame>
  )
}
