import type { ServerModule } from '../module.js'

export const withdrawalsModule: ServerModule = { name: 'withdrawals', routes: [] }
