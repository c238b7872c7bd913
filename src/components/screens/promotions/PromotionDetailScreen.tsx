import { useTranslation } from 'react-i18next'
import type { Promotion } from '@/api/promotions'
import { QueryContent } from '@/components/features/common/QueryContent'
import { WriteButton } from '@/components/features/common/WriteButton'
import { CancelPromotionButton } from '@/components/features/promotions/CancelPromotionButton'
import {
  PromotionCard,
  PromotionCardSkeleton,
} from '@/components/features/promotions/PromotionCard'
import { PromotionDetails } from '@/components/features/promotions/PromotionDetails'
import { CardSkeleton, Skeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { usePromotion } from '@/hooks/promotions'
import { replaceWith } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

function PromotionAction({ promotion }: { promotion: Promotion }) {
  const { t } = useTranslation()
  const { status, title, targetUrl } = promotion
  if (status === 'pending_review') return <CancelPromotionButton promotion={promotion} />
  return (
    <WriteButton
      label={t('promotions.detail.again')}
      icon="copy"
      size="large"
      onPress={() => replaceWith('PromotionForm', { title, targetUrl })}
    />
  )
}

export function PromotionDetailScreen({ route }: ScreenProps<'PromotionDetail'>) {
  const { t } = useTranslation()
  const query = usePromotion(route.params.id)
  return (
    <ScrollingScreen
      title={t('promotions.detail.title')}
      query={query}
      footer={query.data && <PromotionAction promotion={query.data} />}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <PromotionCardSkeleton />
            <Skeleton className="h-11" />
            <CardSkeleton lineCount={3} />
          </>
        }
      >
        {(promotion) => (
          <>
            <PromotionCard promotion={promotion} />
            <PromotionDetails promotion={promotion} />
          </>
        )}
      </QueryContent>
    </ScrollingScreen>
  )
}
