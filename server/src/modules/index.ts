import { deliverWebhookJob } from '../integrations/webhooks.js'
import type { Job } from '../jobs/job.js'
import { agenciesModule } from './agencies/routes.js'
import { assistantModule } from './assistant/routes.js'
import { auditModule } from './audit/routes.js'
import { authModule } from './auth/routes.js'
import { bonusLevelsModule } from './bonus-levels/routes.js'
import { campaignsModule } from './campaigns/routes.js'
import { creatorsModule } from './creators/routes.js'
import { eventsModule } from './events/routes.js'
import { exportsModule } from './exports/routes.js'
import { homeModule } from './home/routes.js'
import { insightsModule } from './insights/routes.js'
import { notificationsModule } from './notifications/routes.js'
import { operationsModule } from './operations/routes.js'
import { pinModule } from './pin/routes.js'
import { pricingModule } from './pricing/routes.js'
import { promotionsModule } from './promotions/routes.js'
import { recapsModule } from './recaps/routes.js'
import { reportsModule } from './reports/routes.js'
import { talentModule } from './talent/routes.js'
import { topupsModule } from './topups/routes.js'
import { violationsModule } from './violations/routes.js'
import { walletModule } from './wallet/routes.js'
import { websiteModule } from './website/routes.js'
import { withdrawalsModule } from './withdrawals/routes.js'

export const modules = [
  operationsModule,
  agenciesModule,
  authModule,
  pinModule,
  auditModule,
  pricingModule,
  bonusLevelsModule,
  creatorsModule,
  reportsModule,
  recapsModule,
  homeModule,
  walletModule,
  topupsModule,
  withdrawalsModule,
  violationsModule,
  campaignsModule,
  promotionsModule,
  websiteModule,
  talentModule,
  eventsModule,
  notificationsModule,
  insightsModule,
  assistantModule,
  exportsModule,
]

export const routes = modules.flatMap((module) => module.routes)

export const jobs: Job[] = [deliverWebhookJob, ...modules.flatMap((module) => module.jobs ?? [])]
