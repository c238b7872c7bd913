import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/primitives/IconButton'
import { ListRow } from '@/components/primitives/ListRow'
import { useLinkActions } from '@/hooks/useLinkActions'

type Props = { name: string; url: string; shareMessage: string }

export function LinkRow({ name, url, shareMessage }: Props) {
  const { t } = useTranslation()
  const { copyLink, shareText } = useLinkActions()
  return (
    <ListRow
      title={name}
      description={url.replace(/^https?:\/\//, '')}
      trailing={
        <View className="-mr-2 flex-row">
          <IconButton
            icon="copy"
            label={t('recruiting.share.copy', { name })}
            onPress={() => copyLink(url)}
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
