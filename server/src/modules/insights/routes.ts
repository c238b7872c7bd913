import type { ServerModule } from '../module.js'

export const insightsModule: ServerModule = { name: 'insights', routes: [] }
