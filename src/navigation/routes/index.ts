import { accountRoutes, type AccountParams } from './account'
import { assistantRoutes, type AssistantParams } from './assistant'
import { campaignsRoutes, type CampaignsParams } from './campaigns'
import { eventsRoutes, type EventsParams } from './events'
import { insightsRoutes, type InsightsParams } from './insights'
import { notificationsRoutes, type NotificationsParams } from './notifications'
import { promotionsRoutes, type PromotionsParams } from './promotions'
import { recapsRoutes, type RecapsParams } from './recaps'
import { recruitingRoutes, type RecruitingParams } from './recruiting'
import { reportsRoutes, type ReportsParams } from './reports'
import { walletRoutes, type WalletParams } from './wallet'
import { withdrawalsRoutes, type WithdrawalsParams } from './withdrawals'

export type RouteParams = AccountParams &
  AssistantParams &
  CampaignsParams &
  EventsParams &
  InsightsParams &
  NotificationsParams &
  PromotionsParams &
  RecapsParams &
  RecruitingParams &
  ReportsParams &
  WalletParams &
  WithdrawalsParams

export const routes = [
  ...accountRoutes,
  ...assistantRoutes,
  ...campaignsRoutes,
  ...eventsRoutes,
  ...insightsRoutes,
  ...notificationsRoutes,
  ...promotionsRoutes,
  ...recapsRoutes,
  ...recruitingRoutes,
  ...reportsRoutes,
  ...walletRoutes,
  ...withdrawalsRoutes,
]
