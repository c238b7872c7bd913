import type { ServerModule } from '../module.js'

export const recapsModule: ServerModule = { name: 'recaps', routes: [] }
