import type { ServerModule } from '../module.js'

export const talentModule: ServerModule = { name: 'talent', routes: [] }
