import { getPageAsset } from '../../http/pages/assets.js'
import type { ServerModule } from '../module.js'

export const websiteModule: ServerModule = { name: 'website', routes: [getPageAsset] }
