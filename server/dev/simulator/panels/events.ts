import type { Panel } from '../panel.js'

export const eventsPanel: Panel = { title: 'Events', actions: [] }
