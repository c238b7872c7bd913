import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Promotion } from '@/api/promotions'
import { WriteButton } from '@/components/features/common/WriteButton'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { useCancelPromotion } from '@/hooks/promotions'

type Props = { promotion: Promotion }

export function CancelPromotionButton({ promotion: { id, costIdr } }: Props) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const cancellation = useCancelPromotion(() => setIsOpen(false))
  return (
    <>
      <WriteButton
        label={t('promotions.cancel.open')}
        size="large"
        onPress={() => setIsOpen(true)}
      />
      <WriteSheet
        title={t('promotions.cancel.title')}
        description={t('promotions.cancel.description', { costIdr })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        write={cancellation}
        submitLabel={t('promotions.cancel.confirm')}
        onSubmit={() => cancellation.submit(id)}
      />
    </>
  )
}
