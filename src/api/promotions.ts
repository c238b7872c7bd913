import { createRequest } from './request'
import type { BodyOf, ItemOf, ResponseOf } from './types'

export type Promotion = ItemOf<'/promotions'>
export type NewPromotion = BodyOf<'post', '/promotions'>
export type PromotionQuote = ResponseOf<'get', '/promotions/quote'>
export type BannerImage = ResponseOf<'get', '/promotions/images/{id}'>
export type LiveBanner = ItemOf<'/live-banners'>

export const promotionsApi = {
  listPromotions: () => createRequest('get', '/promotions', {}),
  getPromotion: (id: string) => createRequest('get', '/promotions/{id}', { params: { id } }),
  getQuote: (days: number) => createRequest('get', '/promotions/quote', { query: { days } }),
  submitPromotion: (body: NewPromotion) => createRequest('post', '/promotions', { body }),
  cancelPromotion: (id: string) =>
    createRequest('post', '/promotions/{id}/cancel', { params: { id }, body: {} }),
  uploadImage: (body: FormData) => createRequest('post', '/promotions/images', { body }),
  generateBanner: (title: string) =>
    createRequest('post', '/promotions/banner', { body: { title } }),
  getImage: (id: string) => createRequest('get', '/promotions/images/{id}', { params: { id } }),
  listLiveBanners: (limit: number) => createRequest('get', '/live-banners', { query: { limit } }),
}
