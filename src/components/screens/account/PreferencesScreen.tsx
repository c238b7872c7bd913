import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'
import { AppearanceCard } from '@/components/features/account/AppearanceCard'
import { SignOutButton } from '@/components/features/account/SignOutButton'
import { PushPermissionCard } from '@/components/features/notifications/PushPermissionCard'
import { Avatar } from '@/components/primitives/Avatar'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { Text } from '@/components/primitives/Text'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useOwner } from '@/hooks/account'
import { formatDecimal } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'
import { setPreferences, usePreferencesStore } from '@/stores/preferences'

export function PreferencesScreen() {
  const { t } = useTranslation()
  const { name, email, agency } = useOwner()
  const isPrivacyModeOn = usePreferencesStore((state) => state.isPrivacyModeOn)
  return (
    <ScrollingScreen title={t('common.menu.Settings')}>
      <RowGroup>
        <ListRow leading={<Avatar name={name} />} title={name} description={email} />
        <ListRow
          title={t('account.commission')}
          description={t('account.commissionDescription')}
          value={`${formatDecimal(agency.commissionPct)}%`}
        />
        <ListRow
          title={t('account.bonusLevels')}
          description={t('account.bonusLevelsDescription')}
          onPress={() => navigateTo('BonusLevels')}
        />
      </RowGroup>
      <SectionLabel label={t('account.security')} />
      <RowGroup>
        <SwitchRow
          title={t('account.privacyMode')}
          description={t('account.privacyModeDescription')}
          isOn={isPrivacyModeOn}
          onChange={(isOn) => setPreferences({ isPrivacyModeOn: isOn })}
        />
        <ListRow title={t('pin.change')} onPress={() => navigateTo('ChangePin')} />
        <ListRow
          title={t('account.audit.title')}
          description={t('account.audit.description')}
          onPress={() => navigateTo('AuditLog')}
        />
      </RowGroup>
      <SectionLabel label={t('account.thisPhone')} />
      <PushPermissionCard />
      <AppearanceCard />
      <SignOutButton />
      <Text variant="overline" className="text-center">
        Sanggar {Constants.expoConfig?.version}
      </Text>
    </ScrollingScreen>
  )
}
