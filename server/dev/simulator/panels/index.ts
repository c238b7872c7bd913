import { campaignsPanel } from './campaigns.js'
import { eventsPanel } from './events.js'
import { faultsPanel } from './faults.js'
import { notificationsPanel } from './notifications.js'
import { promotionsPanel } from './promotions.js'
import { reportsPanel } from './reports.js'
import { talentPanel } from './talent.js'
import { walletPanel } from './wallet.js'
import { withdrawalsPanel } from './withdrawals.js'

export const panels = [
  withdrawalsPanel,
  walletPanel,
  reportsPanel,
  campaignsPanel,
  promotionsPanel,
  talentPanel,
  eventsPanel,
  notificationsPanel,
  faultsPanel,
]
