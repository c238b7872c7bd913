import type { ServerModule } from '../module.js'

export const exportsModule: ServerModule = { name: 'exports', routes: [] }
