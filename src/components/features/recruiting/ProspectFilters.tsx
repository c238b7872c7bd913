import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ProspectFilter } from '@/api/recruiting'
import { SelectField } from '@/components/primitives/SelectField'
import { CATEGORIES, FOLLOWER_BANDS } from './prospect-options'

type Props = { filter: ProspectFilter; onChange: (filter: ProspectFilter) => void }

export function ProspectFilters({ filter, onChange }: Props) {
  const { t } = useTranslation()
  const allOption = { value: '' as const, label: t('common.all') }
  return (
    <View className="flex-row gap-2">
      <SelectField
        label={t('recruiting.talent.category')}
        options={[
          allOption,
          ...CATEGORIES.map((value) => ({ value, label: t(`recruiting.categories.${value}`) })),
        ]}
        value={filter.category ?? ''}
        onChange={(category) => onChange({ ...filter, category: category || undefined })}
        className="flex-1"
      />
      <SelectField
        label={t('recruiting.talent.followers')}
        options={[
          allOption,
          ...FOLLOWER_BANDS.map((value) => ({ value, label: t(`recruiting.bands.${value}`) })),
        ]}
        value={filter.followerBand ?? ''}
        onChange={(band) => onChange({ ...filter, followerBand: band || undefined })}
        className="flex-1"
      />
    </View>
  )
}
