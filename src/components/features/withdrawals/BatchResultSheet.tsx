import { useTranslation } from 'react-i18next'
import { ApiError, describeError } from '@/api/errors'
import type { BatchApproval } from '@/api/withdrawals'
import { Avatar } from '@/components/primitives/Avatar'
import { Button } from '@/components/primitives/Button'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { Sheet } from '@/components/primitives/Sheet'
import { Text } from '@/components/primitives/Text'
import { formatRupiah } from '@/lib/format'

type Props = { approval: BatchApproval; onClose: () => void }

/** Refused withdrawals come first, because they remain pending. */
export function BatchResultSheet({ approval: { results, debitedIdr }, onClose }: Props) {
  const { t } = useTranslation()
  const refused = results.filter(({ refusal }) => refusal)
  const approved = results.filter(({ refusal }) => !refusal)
  return (
    <Sheet
      title={t('withdrawals.batch.resultTitle', {
        approvedCount: approved.length,
        totalCount: results.length,
      })}
      isOpen
      onClose={onClose}
      footer={<Button label={t('common.done')} variant="solid" size="large" onPress={onClose} />}
    >
      <Text color="textSecondary">{t('withdrawals.batch.debited', { debitedIdr })}</Text>
      <RowGroup>
        {[...refused, ...approved].map(({ withdrawal, refusal }) => (
          <ListRow
            key={withdrawal.id}
            leading={
              <Avatar icon={refusal ? 'x' : 'check'} tone={refusal ? 'accent' : 'success'} />
            }
            title={withdrawal.displayName}
            description={
              refusal
                ? describeError(new ApiError(409, refusal.code, refusal.message, refusal))
                : t(`withdrawals.status.${withdrawal.status}`)
            }
            descriptionLineCount={5}
            value={formatRupiah(withdrawal.amountIdr)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
