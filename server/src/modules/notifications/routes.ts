import type { ServerModule } from '../module.js'

export const notificationsModule: ServerModule = { name: 'notifications', routes: [] }
