import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/primitives/Notice'
import type { PromotionControl } from './promotion-form'

type Props = { control: PromotionControl; bannerTitle: string }

/** Warns if the form's title differs from `bannerTitle`, the text in the generated banner. */
export function OutdatedBannerNotice({ control, bannerTitle }: Props) {
  const { t } = useTranslation()
  const title = useWatch({ control, name: 'title' })
  if (title.trim() === bannerTitle) return null
  return <Notice tone="warning" message={t('promotions.banner.earlierTitle')} />
}
