import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { App } from '@/App'
import { SampleReportButton } from './sample-report'
import { devServices } from './services'

registerRootComponent(() => (
  <>
    <App services={devServices} />
    <SampleReportButton />
  </>
))
