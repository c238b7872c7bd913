import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/primitives/Notice'
import type { Tone } from '@/components/primitives/tones'
import { navigateTo } from '@/navigation/navigate'

type Props = {
  shortfallIdr: number
  tone?: Tone
  /** Replaces the text of the error `insufficient_balance`. */
  message?: string
}

/** States the shortfall, and opens Top Up with that amount. */
export function InsufficientBalanceNotice({ shortfallIdr, tone = 'accent', message }: Props) {
  const { t } = useTranslation()
  return (
    <Notice
      tone={tone}
      message={message ?? t('errors.insufficient_balance', { shortfallIdr })}
      action={{
        label: t('common.topUp'),
        onPress: () => navigateTo('TopUp', { amountIdr: shortfallIdr }),
      }}
    />
  )
}
