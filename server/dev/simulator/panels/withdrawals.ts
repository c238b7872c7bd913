import type { Panel } from '../panel.js'

export const withdrawalsPanel: Panel = { title: 'Withdrawals', actions: [] }
