import Constants from 'expo-constants'
import { File, Paths } from 'expo-file-system'
import { useSyncExternalStore } from 'react'
import { Platform, View } from 'react-native'
import { reportsApi } from '@/api/reports'
import { describeError } from '@/api/errors'
import { sendRequest } from '@/api/http'
import { Chip } from '@/components/primitives/Chip'
import { ThemeScope } from '@/components/primitives/ThemeScope'
import { openPreview } from '@/hooks/reports'
import { showToast } from '@/lib/toast'
import { navigationRef } from '@/navigation/navigate'
import { createUploadBody, type UploadFile } from '@/services/upload-file'
import { useIsSignedIn } from '@/stores/session'
import { addresses } from './addresses'

const FILE_NAME = 'sample-creator-data.xlsx'

async function downloadSample(): Promise<UploadFile['source']> {
  const url = `${addresses.simulatorUrl}/sample-report`
  if (Platform.OS === 'web') {
    return new globalThis.File([await (await fetch(url)).blob()], FILE_NAME)
  }
  const destination = new File(Paths.cache, FILE_NAME)
  const { uri } = await File.downloadFileAsync(url, destination, { idempotent: true })
  return { uri, name: FILE_NAME, type: 'application/octet-stream' }
}

async function uploadSample(): Promise<void> {
  try {
    const file = { name: FILE_NAME, sizeBytes: undefined, source: await downloadSample() }
    openPreview(await sendRequest(reportsApi.uploadReport(createUploadBody(file))))
  } catch (error) {
    showToast({ tone: 'error', message: describeError(error) })
  }
}

const subscribeToNavigation = (onChange: () => void): (() => void) =>
  navigationRef.addListener('state', onChange)

const getRouteName = (): string | undefined =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined

/** Lies over Import Report's title bar, and uploads the simulator's sample report in one tap. */
export function SampleReportButton() {
  const routeName = useSyncExternalStore(subscribeToNavigation, getRouteName)
  const isSignedIn = useIsSignedIn()
  // End-to-end tests and screenshots show the app as it is released.
  if (routeName !== 'ImportReport' || !isSignedIn || globalThis.e2eAddresses) return null
  return (
    <View
      style={{ position: 'absolute', top: Constants.statusBarHeight + 6, right: 16, height: 44 }}
    >
      <ThemeScope>
        <Chip label="Sample" icon="zap" onPress={() => void uploadSample()} />
      </ThemeScope>
    </View>
  )
}
