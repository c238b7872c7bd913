import { useTranslation } from 'react-i18next'
import type { Report } from '@/api/reports'
import { Notice } from '@/components/primitives/Notice'

type Props = { report: Report }

export function SkippedRowsNotice({ report: { skippedRowCount: count, skippedDiamonds } }: Props) {
  const { t } = useTranslation()
  if (count === 0) return null
  const key = skippedDiamonds > 0 ? 'skipped' : 'skippedWithoutDiamonds'
  return <Notice tone="warning" message={t(`reports.confirm.${key}`, { count, skippedDiamonds })} />
}
