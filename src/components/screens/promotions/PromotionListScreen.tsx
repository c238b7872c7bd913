import { useTranslation } from 'react-i18next'
import { WriteButton } from '@/components/features/common/WriteButton'
import {
  PromotionCard,
  PromotionCardSkeleton,
} from '@/components/features/promotions/PromotionCard'
import { EmptyState } from '@/components/primitives/EmptyState'
import { IconButton } from '@/components/primitives/IconButton'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { usePromotions } from '@/hooks/promotions'
import { navigateTo } from '@/navigation/navigate'
import { useIsOffline } from '@/stores/connectivity'

const openForm = (): void => navigateTo('PromotionForm')

export function PromotionListScreen() {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const promotions = usePromotions()
  return (
    <ScreenFrame
      title={t('common.menu.Promotions')}
      query={promotions}
      actions={
        <IconButton
          icon="plus"
          label={t('promotions.form.title')}
          isDisabled={isOffline}
          onPress={openForm}
        />
      }
    >
      <PagedList
        query={promotions}
        layout="cards"
        getKey={(promotion) => promotion.id}
        renderItem={(promotion) => (
          <PromotionCard
            promotion={promotion}
            onPress={() => navigateTo('PromotionDetail', { id: promotion.id })}
          />
        )}
        skeleton={[1, 2, 3].map((key) => (
          <PromotionCardSkeleton key={key} />
        ))}
        empty={
          <EmptyState
            icon="image"
            title={t('promotions.empty.title')}
            description={t('promotions.empty.description')}
          >
            <WriteButton
              label={t('promotions.empty.create')}
              icon="plus"
              variant="accent"
              onPress={openForm}
            />
          </EmptyState>
        }
      />
    </ScreenFrame>
  )
}
