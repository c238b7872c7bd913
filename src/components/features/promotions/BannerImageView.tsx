import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/primitives/Icon'
import { BANNER_ASPECT_RATIO } from '@/services/image-service'

type Props = { imageUrl: string | null | undefined; label?: string; children?: ReactNode }

/** Has the banner's aspect ratio, shows an icon until the image loads, and centres `children`. */
export function BannerImageView({ imageUrl, label = '', children }: Props) {
  return (
    <View
      className="w-full items-center justify-center bg-surfaceMuted"
      style={{ aspectRatio: BANNER_ASPECT_RATIO }}
    >
      {imageUrl ? <Icon name="image" size="large" color="textSecondary" /> : null}
      {imageUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          accessible={label !== ''}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  )
}
