import { createDrawerNavigator } from '@react-navigation/drawer'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { memo, useEffect, useState, type ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { DrawerMenu } from '@/components/sections/DrawerMenu'
import { useIsSignedIn, useSessionStore } from '@/stores/session'
import { useColors } from '@/tokens/theme'
import { drawerRoutes, linking, stackRoutes } from './linking'
import { DRAWER_SCREEN_NAME, navigationRef } from './navigate'

const MAX_DRAWER_WIDTH = 310

const Drawer = createDrawerNavigator()
const Stack = createNativeStackNavigator()

function DrawerNavigator() {
  const { t } = useTranslation()
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width - 56)
  return (
    <Drawer.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayAccessibilityLabel: t('common.close'),
        drawerStyle: { width, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
      }}
    >
      {drawerRoutes.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Drawer.Navigator>
  )
}

export const AppNavigator = memo(function AppNavigator() {
  const { background, surface, text, border, accent } = useColors()
  const isSignedIn = useIsSignedIn()
  const [initialState] = useState(
    () => useSessionStore.getState().savedNavigationState ?? undefined,
  )

  useEffect(() => {
    if (isSignedIn) useSessionStore.setState({ savedNavigationState: null })
  }, [isSignedIn])

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      theme={{
        ...DefaultTheme,
        colors: { background, text, border, card: surface, primary: accent, notification: accent },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={DRAWER_SCREEN_NAME} component={DrawerNavigator} />
        {stackRoutes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
})
