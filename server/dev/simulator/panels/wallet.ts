import type { Panel } from '../panel.js'

export const walletPanel: Panel = { title: 'Wallet', actions: [] }
