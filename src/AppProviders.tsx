import '@/tokens/global.css'
import { QueryClientProvider } from '@tanstack/react-query'
import { NavigationBar } from 'expo-navigation-bar'
import { StatusBar } from 'expo-status-bar'
import { colorScheme as nativeColorScheme } from 'nativewind'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { queryClient } from '@/api/query-client'
import { ThemeScope } from '@/components/primitives/ThemeScope'
import { ToastHost } from '@/components/primitives/ToastHost'
import { changeLanguage } from '@/locales/i18n'
import { ServicesContext, type Services } from '@/services/services'
import { usePreferencesStore } from '@/stores/preferences'
import { ColorSchemeContext, tokens } from '@/tokens/theme'

type Props = { services: Services; children: ReactNode }

export function AppProviders({ services, children }: Props) {
  const theme = usePreferencesStore((state) => state.theme)
  const language = usePreferencesStore((state) => state.language)
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const colorScheme = theme === 'system' ? systemScheme : theme
  const barIconStyle = colorScheme === 'dark' ? 'light' : 'dark'

  // This makes the keyboard and the system's pickers follow the chosen theme too.
  useEffect(() => nativeColorScheme.set(theme), [theme])
  useEffect(() => void changeLanguage(language), [language])

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView
          style={{ flex: 1, backgroundColor: tokens.colors[colorScheme].background }}
        >
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ColorSchemeContext value={colorScheme}>
                <StatusBar style={barIconStyle} />
                {/* React Native colours Android's navigation buttons only at launch. */}
                <NavigationBar style={barIconStyle} />
                <ThemeScope>
                  {children}
                  <ToastHost />
                </ThemeScope>
              </ColorSchemeContext>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  )
}
