import { createContext, useContext, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { IconButton } from './IconButton'
import { SheetPanel } from './SheetPanel'
import { Text } from './Text'
import { ThemeScope } from './ThemeScope'

/** True while the PIN sheet, Sign in or another screen must be on top, which a modal would cover. */
export const SheetsSuspendedContext = createContext(false)

type Props = {
  title: string
  isOpen: boolean
  onClose: () => void
  footer?: ReactNode
  children: ReactNode
}

/**
 * `children` unmount while sheets are suspended, so keep form state in the component that renders
 * the sheet. Toasts are drawn under it, and iOS shows only one sheet at a time.
 */
export function Sheet({ title, isOpen, onClose, footer, children }: Props) {
  const { t } = useTranslation()
  const isSuspended = useContext(SheetsSuspendedContext)
  return (
    <Modal
      visible={isOpen && !isSuspended}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <SheetPanel label={title} onClose={onClose}>
            <View className="flex-row items-center py-2 pl-4 pr-1">
              <Text role="heading" variant="subtitle" className="flex-1">
                {title}
              </Text>
              <IconButton icon="x" label={t('common.cancel')} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4">
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-4 pt-4">{footer}</View> : null}
          </SheetPanel>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  )
}
