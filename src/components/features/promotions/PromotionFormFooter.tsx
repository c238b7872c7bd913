import { useTranslation } from 'react-i18next'
import { QuoteNotice } from '@/components/features/common/QuoteNotice'
import { WriteButton } from '@/components/features/common/WriteButton'
import { useFormQuote, type PromotionControl } from './promotion-form'

type Props = {
  control: PromotionControl
  isBannerPending: boolean
  isSubmitting: boolean
  /** `quotedCostIdr` is undefined if the number of days is invalid. */
  onSubmit: (quotedCostIdr: number | undefined) => void
}

export function PromotionFormFooter({ control, isBannerPending, isSubmitting, onSubmit }: Props) {
  const { t } = useTranslation()
  const quote = useFormQuote(control)
  // With invalid days, the button stays enabled so that a tap marks the field.
  const isBlocked = quote.hasValidDays && (!quote.current || quote.current.shortfallIdr > 0)
  return (
    <>
      {quote.hasValidDays && <QuoteNotice query={quote.query} />}
      <WriteButton
        label={t(isBannerPending ? 'promotions.form.waitingForBanner' : 'promotions.form.submit')}
        variant="accent"
        size="large"
        isDisabled={isBlocked || isBannerPending}
        isLoading={isSubmitting}
        onPress={() => onSubmit(quote.current?.costIdr)}
      />
    </>
  )
}
