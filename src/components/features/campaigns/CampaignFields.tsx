import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  FormDateTimeField,
  FormNumberField,
  FormTextField,
} from '@/components/features/common/FormFields'
import type { CampaignControl } from './campaign-form'
import { CampaignTypePicker } from './CampaignTypePicker'

type Props = { control: CampaignControl }

export function CampaignFields({ control }: Props) {
  const { t } = useTranslation()
  const { value: type, onChange: changeType } = useController({ control, name: 'type' }).field
  return (
    <>
      <CampaignTypePicker value={type} onChange={changeType} />
      <FormTextField
        control={control}
        name="title"
        label={t('campaigns.form.title')}
        placeholder={t('campaigns.form.titleExample')}
      />
      <FormTextField
        control={control}
        name="brief"
        label={t('campaigns.form.brief')}
        placeholder={t(`campaigns.types.${type}.briefPrompt`)}
        multiline
      />
      <View className="flex-row gap-2">
        <FormNumberField
          control={control}
          name="rewardIdr"
          label={t('campaigns.form.reward')}
          isRupiah
          className="flex-[2]"
        />
        <FormNumberField
          control={control}
          name="quota"
          label={t('campaigns.form.quota')}
          className="flex-1"
        />
      </View>
      <FormDateTimeField
        control={control}
        name="deadline"
        label={t('campaigns.form.deadline')}
        minimumDate={new Date()}
      />
    </>
  )
}
