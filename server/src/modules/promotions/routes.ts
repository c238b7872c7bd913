import type { ServerModule } from '../module.js'

export const promotionsModule: ServerModule = { name: 'promotions', routes: [] }
