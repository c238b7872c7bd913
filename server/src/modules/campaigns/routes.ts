import type { ServerModule } from '../module.js'

export const campaignsModule: ServerModule = { name: 'campaigns', routes: [] }
