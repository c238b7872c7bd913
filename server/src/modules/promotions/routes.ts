import { defineOwnerRoute, definePinRoute, definePlatformRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { emptySchema, idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { generateBannerJob } from './banner-generation.js'
import { imageRoutes } from './image-routes.js'
import { deleteUnusedImagesJob } from './images.js'
import { publicRoutes } from './public-routes.js'
import { getPromotion, listPromotions } from './queries.js'
import { closeReview, decidePromotion } from './review.js'
import { advancePromotionsJob } from './schedule.js'
import {
  decisionInput,
  promotionInput,
  promotionOutput,
  quoteOutput,
  quoteQuery,
} from './schemas.js'
import { quotePromotion, submitPromotion } from './submission.js'
import { promotionCancelledWebhook, promotionSubmittedWebhook } from './webhooks.js'

const getPromotions = defineOwnerRoute({
  method: 'get',
  path: '/promotions',
  summary: 'List promotions, newest first',
  query: pageQuery,
  response: createPageSchema(promotionOutput),
  handle: (context, { session, query }) => listPromotions(context, session.agencyId, query),
})

const getQuote = defineOwnerRoute({
  method: 'get',
  path: '/promotions/quote',
  summary: "Get a promotion's cost, and how much of it the balance lacks",
  query: quoteQuery,
  response: quoteOutput,
  handle: (context, { session, query }) => quotePromotion(context, session.agencyId, query.days),
})

const getPromotionDetail = defineOwnerRoute({
  method: 'get',
  path: '/promotions/{id}',
  summary: 'Get a promotion',
  params: idParams,
  response: promotionOutput,
  handle: (context, { session, params }) => getPromotion(context, session.agencyId, params.id),
})

const postPromotion = definePinRoute({
  method: 'post',
  path: '/promotions',
  summary: "Pay for a promotion and submit it for the platform's review",
  body: promotionInput,
  response: promotionOutput,
  handle: (context, { session, body }) => submitPromotion(context, session.agencyId, body),
  describeAudit: ({ title, costIdr }) => ({
    action: 'promotion_submitted',
    subject: title,
    amountIdr: costIdr,
  }),
})

const postCancellation = defineOwnerRoute({
  method: 'post',
  path: '/promotions/{id}/cancel',
  summary: 'Cancel a promotion before its review and refund it',
  params: idParams,
  body: emptySchema,
  response: promotionOutput,
  handle: (context, { session, params }) =>
    closeReview(context, session.agencyId, params.id, { status: 'cancelled' }),
})

const putDecision = definePlatformRoute({
  method: 'put',
  path: '/platform/promotions/{id}/decision',
  summary: 'Approve a promotion, or reject and refund it',
  params: idParams,
  body: decisionInput,
  response: promotionOutput,
  handle: (context, { params, body }) => decidePromotion(context, params.id, body),
})

export const promotionsModule: ServerModule = {
  name: 'promotions',
  // `getQuote` precedes `getPromotionDetail`, whose path would match it.
  routes: [
    getPromotions,
    getQuote,
    getPromotionDetail,
    postPromotion,
    postCancellation,
    putDecision,
    ...imageRoutes,
    ...publicRoutes,
  ],
  jobs: [advancePromotionsJob, generateBannerJob, deleteUnusedImagesJob],
  webhooks: [promotionSubmittedWebhook, promotionCancelledWebhook],
}
