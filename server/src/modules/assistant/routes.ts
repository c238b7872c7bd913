import type { ServerModule } from '../module.js'

export const assistantModule: ServerModule = { name: 'assistant', routes: [] }
