import { useTranslation } from 'react-i18next'
import type { Recap } from '@/api/recaps'
import { Notice } from '@/components/primitives/Notice'

type Props = { recap: Pick<Recap, 'isProvisional' | 'isPaidExternally' | 'coveredDayCount'> }

/** Says why a month is not withdrawable. */
export function RecapStateNotice({ recap }: Props) {
  const { t } = useTranslation()
  return (
    <>
      {recap.isProvisional && (
        <Notice
          tone="warning"
          icon="clock"
          message={t('recaps.provisionalNotice', { count: recap.coveredDayCount })}
        />
      )}
      {recap.isPaidExternally && (
        <Notice icon="check-circle" message={t('recaps.paidExternallyNotice')} />
      )}
    </>
  )
}
