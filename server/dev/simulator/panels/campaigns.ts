import type { Panel } from '../panel.js'

export const campaignsPanel: Panel = { title: 'Campaigns', actions: [] }
