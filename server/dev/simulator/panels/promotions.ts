import type { Panel } from '../panel.js'

export const promotionsPanel: Panel = { title: 'Promotions', actions: [] }
