import { combineTexts } from '@/locales/combine-texts'
import { accountTexts } from './account'
import { assistantTexts } from './assistant'
import { campaignsTexts } from './campaigns'
import { commonTexts } from './common'
import { creatorsTexts } from './creators'
import { eventsTexts } from './events'
import { exportsTexts } from './exports'
import { homeTexts } from './home'
import { insightsTexts } from './insights'
import { levelsTexts } from './levels'
import { notificationsTexts } from './notifications'
import { pinTexts } from './pin'
import { promotionsTexts } from './promotions'
import { recapsTexts } from './recaps'
import { recruitingTexts } from './recruiting'
import { reportsTexts } from './reports'
import { violationsTexts } from './violations'
import { walletTexts } from './wallet'
import { withdrawalsTexts } from './withdrawals'

export const english = combineTexts({
  account: accountTexts,
  assistant: assistantTexts,
  campaigns: campaignsTexts,
  common: commonTexts,
  creators: creatorsTexts,
  events: eventsTexts,
  exports: exportsTexts,
  home: homeTexts,
  insights: insightsTexts,
  levels: levelsTexts,
  notifications: notificationsTexts,
  pin: pinTexts,
  promotions: promotionsTexts,
  recaps: recapsTexts,
  recruiting: recruitingTexts,
  reports: reportsTexts,
  violations: violationsTexts,
  wallet: walletTexts,
  withdrawals: withdrawalsTexts,
})
