import type { ServerModule } from '../module.js'

export const violationsModule: ServerModule = { name: 'violations', routes: [] }
