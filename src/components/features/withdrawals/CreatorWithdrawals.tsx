import { useTranslation } from 'react-i18next'
import type { CreatorWithdrawalPage } from '@/api/withdrawals'
import { QueryContent } from '@/components/features/common/QueryContent'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { useRecentWithdrawals } from '@/hooks/withdrawals'
import { navigateTo } from '@/navigation/navigate'
import { WithdrawalRow } from './WithdrawalRow'

type Props = {
  creatorId: string
  /** The withdrawal that the screen already shows. */
  excludedId?: string
}

/** A creator's latest withdrawals, with a link to all of them. */
export function CreatorWithdrawals({ creatorId, excludedId }: Props) {
  const { t } = useTranslation()
  const recent = useRecentWithdrawals(creatorId)
  const variant = excludedId ? 'others' : 'all'

  function renderRows({ items }: CreatorWithdrawalPage) {
    const rows = items
      .filter(({ id }) => id !== excludedId)
      .map((withdrawal) => (
        <WithdrawalRow key={withdrawal.id} withdrawal={withdrawal} titleBy="date" />
      ))
    if (rows.length > 0) return <RowGroup>{rows}</RowGroup>
    return (
      <Card>
        <Text color="textSecondary">{t(`withdrawals.history.${variant}.empty`)}</Text>
      </Card>
    )
  }

  return (
    <>
      <SectionLabel
        label={t(`withdrawals.history.${variant}.title`)}
        action={
          recent.data?.nextCursor ? (
            <Button
              label={t('withdrawals.history.showAll')}
              variant="link"
              onPress={() => navigateTo('WithdrawalHistory', { creatorId })}
            />
          ) : undefined
        }
      />
      <QueryContent query={recent} skeleton={<RowsSkeleton rowCount={2} hasAvatar={false} />}>
        {renderRows}
      </QueryContent>
    </>
  )
}
