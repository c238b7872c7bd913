import type { Panel } from '../panel.js'

export const notificationsPanel: Panel = { title: 'Notifications', actions: [] }
