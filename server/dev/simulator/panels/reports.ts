import type { Panel } from '../panel.js'

export const reportsPanel: Panel = { title: 'Reports', actions: [] }
