import { useTranslation } from 'react-i18next'
import type { AuditEntry } from '@/api/account'
import { ListRow } from '@/components/primitives/ListRow'
import { formatMonth, formatTime } from '@/lib/dates'
import { formatRupiah } from '@/lib/format'

type Props = { entry: AuditEntry }

export function AuditEntryRow({ entry }: Props) {
  const { t } = useTranslation()
  const details = [entry.subject, entry.month && formatMonth(entry.month, 'short'), entry.ownerName]
  return (
    <ListRow
      title={t(`account.audit.actions.${entry.action}`)}
      description={details.filter(Boolean).join(' · ')}
      descriptionLineCount={4}
      value={entry.amountIdr === null ? undefined : formatRupiah(entry.amountIdr)}
      valueCaption={formatTime(entry.createdAt)}
    />
  )
}
