import { useTranslation } from 'react-i18next'
import { Card } from '@/components/primitives/Card'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { Field } from '@/components/primitives/Field'
import { setPreferences, usePreferencesStore, type Preferences } from '@/stores/preferences'

const THEMES = ['system', 'light', 'dark'] as const

export function AppearanceCard() {
  const { t } = useTranslation()
  const { language, theme } = usePreferencesStore()
  return (
    <Card className="gap-3">
      <Field label={t('account.language')}>
        <ChipGroup<Preferences['language']>
          layout="wrap"
          label={t('account.language')}
          value={language}
          onChange={(language) => setPreferences({ language })}
          options={[
            { value: 'system', label: t('account.themes.system') },
            { value: 'en', label: 'English' },
            { value: 'id', label: 'Indonesia' },
          ]}
        />
      </Field>
      <Field label={t('account.theme')}>
        <ChipGroup
          layout="wrap"
          label={t('account.theme')}
          value={theme}
          onChange={(theme) => setPreferences({ theme })}
          options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
        />
      </Field>
    </Card>
  )
}
