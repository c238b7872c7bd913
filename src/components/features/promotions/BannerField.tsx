import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Card } from '@/components/primitives/Card'
import { Field } from '@/components/primitives/Field'
import { Icon } from '@/components/primitives/Icon'
import { ProgressBar } from '@/components/primitives/ProgressBar'
import { Spinner } from '@/components/primitives/Spinner'
import { Text } from '@/components/primitives/Text'
import { useAnnouncement } from '@/components/primitives/useAnnouncement'
import type { BannerDraft, BannerPhase } from '@/hooks/useBannerDraft'
import { BannerImageView } from './BannerImageView'

/** A model reports no progress of its own, so the bar shows which step has been reached. */
const PHASE_FRACTIONS: Record<BannerPhase, number> = {
  queued: 0.2,
  uploading: 0.5,
  generating: 0.6,
}

function BannerPlaceholder({ phase }: { phase: BannerPhase | undefined }) {
  const { t } = useTranslation()
  const label = t(`promotions.banner.phases.${phase ?? 'empty'}`)
  useAnnouncement(phase && label)
  return (
    <BannerImageView imageUrl={null}>
      {phase ? <Spinner /> : <Icon name="image" size="large" color="textSecondary" />}
      <Text variant="footnote" color="textSecondary" className="px-4 pt-1 text-center">
        {label}
      </Text>
      {phase && (
        <View className="absolute inset-x-0 bottom-0">
          <ProgressBar label={label} fraction={PHASE_FRACTIONS[phase]} />
        </View>
      )}
    </BannerImageView>
  )
}

type Props = {
  draft: BannerDraft
  isRequiredErrorShown: boolean
  onGenerate: () => void
}

export function BannerField({ draft, isRequiredErrorShown, onGenerate }: Props) {
  const { t } = useTranslation()
  const { image, phase } = draft
  const isBusy = phase !== undefined
  const requiredError =
    isRequiredErrorShown && !image && !isBusy ? t('promotions.banner.required') : undefined
  return (
    <Field
      label={t('promotions.banner.label')}
      hint={t('promotions.banner.hint')}
      error={draft.errorMessage ?? requiredError}
    >
      <Card variant="flush">
        {image && !isBusy ? (
          <BannerImageView imageUrl={image.imageUrl} label={t('promotions.banner.preview')} />
        ) : (
          <BannerPlaceholder phase={phase} />
        )}
      </Card>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <WriteButton
          label={t(image?.title ? 'promotions.banner.regenerate' : 'promotions.banner.generate')}
          icon={image?.title ? 'refresh-cw' : 'zap'}
          variant="solid"
          isDisabled={isBusy}
          onPress={onGenerate}
          className="grow"
        />
        <WriteButton
          label={t('promotions.banner.upload')}
          icon="upload"
          isDisabled={isBusy}
          onPress={draft.pickImage}
          className="grow"
        />
      </View>
    </Field>
  )
}
