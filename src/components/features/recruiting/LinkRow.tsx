import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/primitives/IconButton'
import { ListRow } from '@/components/primitives/ListRow'
import { useDeviceActions } from '@/hooks/useDeviceActions'

type Props = { name: string; url: string; shareMessage: string }

export function LinkRow({ name, url, shareMessage }: Props) {
  const { t } = useTranslation()
  const { copyText, shareText } = useDeviceActions()
  return (
    <ListRow
      title={name}
      description={url.replace(/^https?:\/\//, '')}
      trailing={
        <View className="-mr-2 flex-row">
          <IconButton
            icon="copy"
            label={t('recruiting.share.copy', { name })}
            onPress={() => copyText(url, t('recruiting.share.copied'))}
          />
          <IconButton
            icon="share-2"
            label={t('recruiting.share.share', { name })}
            onPress={() => shareText(shareMessage)}
          />
        </View>
      }
    />
  )
}
