import '@expo/metro-runtime'
import './preview.css'
import { registerRootComponent } from 'expo'
import { App } from '@/App'
import { Galleries } from './galleries/Galleries'
import { useIsGalleryOpen } from './galleries/useIsGalleryOpen'
import { SampleReportButton } from './sample-report'
import { devServices } from './services'

function DevRoot() {
  if (useIsGalleryOpen()) return <Galleries services={devServices} />
  return (
    <>
      <App services={devServices} />
      <SampleReportButton />
    </>
  )
}

registerRootComponent(DevRoot)
