import type { ServerModule } from '../module.js'

export const topupsModule: ServerModule = { name: 'topups', routes: [] }
