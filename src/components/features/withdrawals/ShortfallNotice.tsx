import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/primitives/Notice'
import { navigateTo } from '@/navigation/navigate'

type Props = {
  shortfallIdr: number
  /** Set where the shortfall concerns all pending requests together and blocks no single one. */
  isForAllPending?: boolean
}

export function ShortfallNotice({ shortfallIdr, isForAllPending }: Props) {
  const { t } = useTranslation()
  return (
    <Notice
      tone={isForAllPending ? 'warning' : 'accent'}
      message={t(isForAllPending ? 'withdrawals.pendingShortfall' : 'errors.insufficient_balance', {
        shortfallIdr,
      })}
      action={{
        label: t('common.topUp'),
        onPress: () => navigateTo('TopUp', { amountIdr: shortfallIdr }),
      }}
    />
  )
}
