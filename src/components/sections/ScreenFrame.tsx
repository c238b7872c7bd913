import { DrawerActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { QueryState } from '@/components/features/common/QueryContent'
import { StatusStrips } from '@/components/features/common/StatusStrips'
import { IconButton } from '@/components/primitives/IconButton'
import { Text } from '@/components/primitives/Text'

function NavigationButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (navigation.getState()?.type === 'drawer') {
    return (
      <IconButton
        icon="menu"
        label={t('common.openMenu')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    )
  }
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
}

export type ScreenFrameProps = {
  title: string
  /** Icon buttons at the right of the title. */
  actions?: ReactNode
  /** The screen's main query. It gives the offline bar its time, and lists their refresh. */
  query?: QueryState
  /** Stays at the bottom, above the keyboard. It holds the main action. */
  footer?: ReactNode
  children: ReactNode
}

/** The title bar, the status strips and the footer. `children` fill the space between them. */
export function ScreenFrame({ title, actions, query, footer, children }: ScreenFrameProps) {
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-1.5">
        <NavigationButton />
        <Text role="heading" variant="title" numberOfLines={1} className="flex-1 pl-1 pr-2">
          {title}
        </Text>
        {actions}
      </View>
      <StatusStrips query={query} />
      <View className="flex-1">{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-t border-border bg-background px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  )
}
