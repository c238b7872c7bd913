import type { Panel } from '../panel.js'

export const talentPanel: Panel = { title: 'Talent', actions: [] }
