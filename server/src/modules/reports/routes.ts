import type { ServerModule } from '../module.js'

export const reportsModule: ServerModule = { name: 'reports', routes: [] }
