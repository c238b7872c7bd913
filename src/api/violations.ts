import { createRequest } from './request'
import type { BodyOf, ItemOf, ResponseOf } from './types'

export type BoardEntry = ItemOf<'/violations'>
export type MonthViolations = ResponseOf<'get', '/creators/{id}/violations/{month}'>
export type Violation = ResponseOf<'post', '/violations'>
export type NewViolation = BodyOf<'post', '/violations'>
export type ViolationCategory = Violation['category']

export const VIOLATION_CATEGORIES = [
  'content',
  'schedule',
  'conduct',
  'other',
] as const satisfies ViolationCategory[]

export const violationsApi = {
  listBoard: (category?: ViolationCategory) =>
    createRequest('get', '/violations', { query: { category } }),
  getMonthViolations: (id: string, month: string) =>
    createRequest('get', '/creators/{id}/violations/{month}', { params: { id, month } }),
  addViolation: (body: NewViolation) => createRequest('post', '/violations', { body }),
  attachDeduction: (id: string, deductionIdr: number) =>
    createRequest('post', '/violations/{id}/deduction', { params: { id }, body: { deductionIdr } }),
  reverseDeduction: (id: string) =>
    createRequest('post', '/violations/{id}/reverse', { params: { id }, body: {} }),
}
