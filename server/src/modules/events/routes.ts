import type { ServerModule } from '../module.js'

export const eventsModule: ServerModule = { name: 'events', routes: [] }
