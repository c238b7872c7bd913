import { useTranslation } from 'react-i18next'
import type { Transaction } from '@/api/wallet'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { navigateTo } from '@/navigation/navigate'

type CauseRoute = 'WithdrawalDetail' | 'CampaignDetail' | 'PromotionDetail'

const CAUSE_ROUTES: Partial<Record<Transaction['type'], CauseRoute>> = {
  withdrawal: 'WithdrawalDetail',
  withdrawal_reversal: 'WithdrawalDetail',
  bonus_payout: 'WithdrawalDetail',
  campaign_hold: 'CampaignDetail',
  campaign_refund: 'CampaignDetail',
  promotion: 'PromotionDetail',
  promotion_refund: 'PromotionDetail',
}

type Props = { transaction: Transaction }

/** Explains the transaction, and links to the record that caused it if the app has one. */
export function TransactionCause({ transaction: { type, refId } }: Props) {
  const { t } = useTranslation()
  const routeName = CAUSE_ROUTES[type]
  return (
    <RowGroup>
      <ListRow
        title={
          routeName ? t(`wallet.detail.causes.${routeName}`) : t('wallet.detail.platformCause')
        }
        description={t(`wallet.explanations.${type}`)}
        descriptionLineCount={4}
        onPress={routeName && (() => navigateTo(routeName, { id: refId }))}
      />
    </RowGroup>
  )
}
