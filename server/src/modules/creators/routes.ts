import type { ServerModule } from '../module.js'

export const creatorsModule: ServerModule = { name: 'creators', routes: [] }
