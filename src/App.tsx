import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { AppProviders } from '@/AppProviders'
import { CrashScreen } from '@/components/screens/CrashScreen'
import { watchLinks } from '@/navigation/link-queue'
import { SessionGate } from '@/navigation/SessionGate'
import type { Services } from '@/services/services'
import { watchConnectivity } from '@/session/connectivity'
import { startApp } from '@/session/start-app'
import { loadFonts } from '@/tokens/fonts'

void SplashScreen.preventAutoHideAsync()

type Props = { services: Services }

export function App({ services }: Props) {
  const [isReady, setIsReady] = useState(false)

  useEffect(() => watchLinks(), [])

  useEffect(() => {
    void Promise.allSettled([loadFonts(), startApp(services)]).then(() => setIsReady(true))
    return watchConnectivity()
  }, [services])

  useEffect(() => {
    if (!isReady) return
    SplashScreen.hide()
    void services.appSwitcher.hideContent()
  }, [isReady, services])

  if (!isReady) return null
  return (
    <AppProviders services={services}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <SessionGate />
      </ErrorBoundary>
    </AppProviders>
  )
}
