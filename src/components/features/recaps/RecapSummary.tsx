import { useTranslation } from 'react-i18next'
import type { Recap } from '@/api/recaps'
import { MonthActions } from '@/components/features/reports/MonthActions'
import { CashFlowSummary } from '@/components/features/wallet/CashFlowSummary'
import { Button } from '@/components/primitives/Button'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { navigateTo } from '@/navigation/navigate'
import { RecapStateNotice } from './RecapStateNotice'
import { RecapTotalsCard } from './RecapTotalsCard'
import { UnappliedLevelsNotice } from './UnappliedLevelsNotice'

type Props = { recap: Recap }

/** Everything above a month's creator list. */
export function RecapSummary({ recap }: Props) {
  const { t } = useTranslation()
  const { month, totals } = recap
  const canPayBonuses = recap.isWithdrawable && totals.bonusIdr > totals.deductionIdr
  return (
    <>
      <RecapStateNotice recap={recap} />
      <RecapTotalsCard recap={recap} />
      {recap.terms.levels.length === 0 && !recap.isPaidExternally && (
        <UnappliedLevelsNotice month={month} />
      )}
      <CashFlowSummary month={month} />
      <MonthActions
        month={month}
        isProvisional={recap.isProvisional}
        isPaidExternally={recap.isPaidExternally}
      />
      <SectionLabel
        label={t('recaps.creatorCount', { count: totals.creatorCount })}
        action={
          canPayBonuses && (
            <Button
              variant="link"
              label={t('recaps.payBonuses')}
              onPress={() => navigateTo('PayBonuses', { month })}
            />
          )
        }
      />
    </>
  )
}
