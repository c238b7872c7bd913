import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native'
import { useContext, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { QueryState } from '@/components/features/common/QueryContent'
import { StatusStrips } from '@/components/features/common/StatusStrips'
import { IconButton } from '@/components/primitives/IconButton'
import { SheetsSuspendedContext } from '@/components/primitives/Sheet'
import { Text } from '@/components/primitives/Text'
import { useIsTextLarge } from '@/components/primitives/useIsTextLarge'
import { ScreenFooter } from './ScreenFooter'

function NavigationButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function openDrawer(): void {
    Keyboard.dismiss()
    navigation.dispatch(DrawerActions.openDrawer())
  }

  if (navigation.getState()?.type === 'drawer') {
    return <IconButton icon="menu" label={t('common.openMenu')} onPress={openDrawer} />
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

type Props = ScreenFrameProps & { onFooterHeightChange?: (height: number) => void }

/** The title bar, the status strips and the footer. `children` fill the space between them. */
export function ScreenFrame({
  title,
  actions,
  query,
  footer,
  onFooterHeightChange,
  children,
}: Props) {
  const insets = useSafeAreaInsets()
  const isTextLarge = useIsTextLarge()
  // A link or a notification can open another screen while a sheet of this one is open.
  const isFocused = useIsFocused()
  const areSheetsSuspended = useContext(SheetsSuspendedContext) || !isFocused
  return (
    <SheetsSuspendedContext value={areSheetsSuspended}>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        <View className="min-h-14 flex-row items-center px-1.5">
          <NavigationButton />
          <Text
            role="heading"
            variant="title"
            numberOfLines={isTextLarge ? 2 : 1}
            className="flex-1 pl-1 pr-2"
          >
            {title}
          </Text>
          {actions}
        </View>
        <StatusStrips query={query} />
        <View className="flex-1">{children}</View>
        {footer ? (
          <ScreenFooter onHeightChange={onFooterHeightChange}>{footer}</ScreenFooter>
        ) : null}
      </View>
    </SheetsSuspendedContext>
  )
}
