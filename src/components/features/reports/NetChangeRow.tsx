import { useTranslation } from 'react-i18next'
import type { NetChange } from '@/api/reports'
import { ListRow } from '@/components/primitives/ListRow'
import { formatSignedRupiah } from '@/lib/format'

export function getChangeSection({ overpaidIdr, netIdr }: NetChange) {
  if (overpaidIdr > 0) return 'overpaid'
  return netIdr === null ? 'dropped' : 'changed'
}

type Props = { change: NetChange }

export function NetChangeRow({ change }: Props) {
  const { t } = useTranslation()
  const { previousNetIdr, netIdr, overpaidIdr } = change
  const differenceIdr = (netIdr ?? 0) - (previousNetIdr ?? 0)
  const details = [
    previousNetIdr === null
      ? t('reports.change.added')
      : t('reports.change.was', { previousNetIdr }),
    overpaidIdr > 0 && t('reports.change.overpaid', { overpaidIdr }),
  ]
  return (
    <ListRow
      title={`@${change.handle}`}
      description={details.filter(Boolean).join('\n')}
      descriptionLineCount={4}
      value={formatSignedRupiah(differenceIdr)}
      valueColor={differenceIdr > 0 ? 'success' : 'text'}
      valueCaption={
        netIdr === null ? t('reports.change.dropped') : t('reports.change.now', { netIdr })
      }
    />
  )
}
