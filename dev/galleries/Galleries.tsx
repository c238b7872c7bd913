import { NavigationContainer } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { AppProviders } from '@/AppProviders'
import { Tabs } from '@/components/primitives/Tabs'
import type { Services } from '@/services/services'
import { loadFonts } from '@/tokens/fonts'
import { FeaturesGallery } from './FeaturesGallery'
import { PrimitivesGallery } from './PrimitivesGallery'
import { SectionsGallery } from './SectionsGallery'

const TIERS = ['Primitives', 'Features', 'Sections'] as const

type Props = { services: Services }

export function Galleries({ services }: Props) {
  const [tier, setTier] = useState<(typeof TIERS)[number]>('Primitives')
  useEffect(() => void loadFonts(), [])
  return (
    <AppProviders services={services}>
      <NavigationContainer>
        <SafeAreaView className="flex-1 gap-3 bg-background">
          <View className="px-4">
            <Tabs
              options={TIERS.map((value) => ({ value, label: value }))}
              value={tier}
              onChange={setTier}
            />
          </View>
          {tier === 'Sections' ? (
            <SectionsGallery />
          ) : (
            <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
              {tier === 'Primitives' ? <PrimitivesGallery /> : <FeaturesGallery />}
            </ScrollView>
          )}
        </SafeAreaView>
      </NavigationContainer>
    </AppProviders>
  )
}
