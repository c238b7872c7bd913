import type { DrawerContentComponentProps } from '@react-navigation/drawer'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Badge } from '@/components/primitives/Badge'
import { Divider } from '@/components/primitives/Divider'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Logo } from '@/components/primitives/Logo'
import { Pressable } from '@/components/primitives/Pressable'
import { Text } from '@/components/primitives/Text'
import { useOwner } from '@/hooks/account'
import { useBadges } from '@/hooks/home'
import type { DrawerRouteName } from '@/navigation/types'

const MENU_GROUPS: Partial<Record<DrawerRouteName, IconName>>[] = [
  {
    Home: 'home',
    Recap: 'file-text',
    Creators: 'users',
    Withdrawals: 'arrow-up-right',
    Wallet: 'credit-card',
  },
  {
    Campaigns: 'film',
    Promotions: 'image',
    Events: 'award',
    Violations: 'flag',
    TalentPool: 'user-plus',
    Share: 'share-2',
  },
  { Assistant: 'message-square', Notifications: 'bell', Settings: 'settings' },
]

type ItemProps = {
  name: DrawerRouteName
  icon: IconName
  isActive: boolean
  count?: number
  onPress: () => void
}

function MenuItem({ name, icon, isActive, count = 0, onPress }: ItemProps) {
  const { t } = useTranslation()
  const label = t(`common.menu.${name}`)
  const color = isActive ? 'accent' : 'text'
  return (
    <Pressable
      role="menuitem"
      label={count > 0 ? `${label}, ${count}` : label}
      aria-selected={isActive}
      onPress={onPress}
      className={`min-h-[46px] flex-row items-center gap-4 rounded px-4 ${isActive ? 'bg-accentSurface' : ''}`}
    >
      <Icon name={icon} color={color} />
      <Text variant="bodyStrong" color={color} className="flex-1">
        {label}
      </Text>
      {count > 0 && <Badge tone="accent" label={count > 99 ? '99+' : String(count)} />}
    </Pressable>
  )
}

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const owner = useOwner()
  const badges = useBadges()
  const counts: Partial<Record<DrawerRouteName, number>> = {
    Withdrawals: badges?.pendingWithdrawalCount,
    Campaigns: badges?.pendingSubmissionCount,
    Notifications: badges?.unreadNotificationCount,
  }
  const activeName = state.routes[state.index]?.name
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-4">
        <Logo size={36} />
        <View className="flex-1">
          <Text variant="subtitle" numberOfLines={1}>
            {owner.agency.name}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {owner.name} · {t('common.owner')}
          </Text>
        </View>
      </View>
      <ScrollView
        role="menu"
        contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: insets.bottom + 16 }}
      >
        {MENU_GROUPS.map((group, index) => (
          <View key={index}>
            {index > 0 && <Divider className="mx-4 my-1.5" />}
            {(Object.entries(group) as [DrawerRouteName, IconName][]).map(([name, icon]) => (
              <MenuItem
                key={name}
                name={name}
                icon={icon}
                isActive={name === activeName}
                count={counts[name]}
                onPress={() =>
                  name === activeName ? navigation.closeDrawer() : navigation.navigate(name)
                }
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  )
}
