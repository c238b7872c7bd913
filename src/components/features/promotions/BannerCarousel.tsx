import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { Card } from '@/components/primitives/Card'
import { Pressable } from '@/components/primitives/Pressable'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { Text } from '@/components/primitives/Text'
import { useLiveBanners } from '@/hooks/promotions'
import { useBrowser } from '@/hooks/useBrowser'
import { BannerImageView } from './BannerImageView'

const SCREEN_PADDING = 32
const CARD_GAP = 8
/** How much of the next banner shows, which tells that the row scrolls. */
const NEXT_CARD_PREVIEW_WIDTH = 24

export function BannerCarousel() {
  const { t } = useTranslation()
  const { openUrl } = useBrowser()
  const banners = useLiveBanners()
  const cardWidth =
    useWindowDimensions().width -
    SCREEN_PADDING -
    (banners.length > 1 ? NEXT_CARD_PREVIEW_WIDTH : 0)
  if (banners.length === 0) return null
  return (
    <View className="gap-3">
      <SectionLabel label={t('promotions.carousel')} />
      <ScrollView
        horizontal
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        className="-mx-4 grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {banners.map(({ id, title, agencyName, imageUrl, targetUrl }) => (
          <Pressable
            key={id}
            role="link"
            label={`${title}, ${agencyName}`}
            onPress={() => openUrl(targetUrl)}
          >
            <Card variant="flush" style={{ width: cardWidth }}>
              <BannerImageView imageUrl={imageUrl} />
              <Text
                variant="footnote"
                color="textSecondary"
                numberOfLines={1}
                className="px-3 py-2"
              >
                {`${agencyName} · ${title}`}
              </Text>
            </Card>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  )
}
