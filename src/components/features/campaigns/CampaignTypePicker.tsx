import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Campaign } from '@/api/campaigns'
import { Icon } from '@/components/primitives/Icon'
import { Pressable } from '@/components/primitives/Pressable'
import { Text } from '@/components/primitives/Text'
import { CAMPAIGN_TYPE_ICONS, CAMPAIGN_TYPES } from './campaign-types'

type Props = { value: Campaign['type']; onChange: (type: Campaign['type']) => void }

export function CampaignTypePicker({ value, onChange }: Props) {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t('campaigns.form.type')} className="flex-row gap-2">
      {CAMPAIGN_TYPES.map((type) => {
        const isSelected = type === value
        const color = isSelected ? 'accent' : 'text'
        return (
          <Pressable
            key={type}
            role="radio"
            label={t(`campaigns.types.${type}.name`)}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            className={`flex-1 items-center gap-1 rounded border py-3 ${isSelected ? 'border-accent bg-accentSurface' : 'border-border bg-surface'}`}
          >
            <Icon name={CAMPAIGN_TYPE_ICONS[type]} color={color} />
            <Text variant="footnoteStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`campaigns.types.${type}.shortName`)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
