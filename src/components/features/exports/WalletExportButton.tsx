import { useTranslation } from 'react-i18next'
import { exportsApi } from '@/api/exports'
import { WorkbookButton } from './WorkbookButton'

type Props = { month?: string }

export function WalletExportButton({ month }: Props) {
  const { t } = useTranslation()
  return (
    <WorkbookButton
      label={t('exports.exportWallet')}
      baseName={t('exports.fileNames.wallet') + (month ? `-${month}` : '')}
      request={exportsApi.getWalletWorkbook(month)}
    />
  )
}
