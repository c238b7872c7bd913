import { useTranslation } from 'react-i18next'
import type { CreatorPayout } from '@/api/withdrawals'
import { RowAvatar } from '@/components/features/creators/RowAvatar'
import { ListRow } from '@/components/primitives/ListRow'
import { formatRupiah } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'

type Props = { month: string; payout: CreatorPayout }

export function CreatorPayoutRow({ month, payout }: Props) {
  const { t } = useTranslation()
  const { creatorId, displayName, bonusIdr, payoutIdr } = payout
  return (
    <ListRow
      leading={<RowAvatar name={displayName} />}
      title={displayName}
      description={payout.bankLabel ?? `@${payout.handle}`}
      value={formatRupiah(payoutIdr)}
      valueColor={payoutIdr === 0 ? 'textSecondary' : undefined}
      valueCaption={
        payoutIdr < bonusIdr
          ? t('withdrawals.bonuses.partOf', { bonusIdr })
          : t('withdrawals.bonuses.level', { level: payout.levelReached })
      }
      onPress={() => navigateTo('CreatorBonus', { month, creatorId })}
    />
  )
}
