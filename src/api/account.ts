import { createRequest, type ApiRequest } from './request'
import type { BodyOf, ItemOf, ResponseOf } from './types'

export type Owner = ResponseOf<'get', '/me'>
export type Credentials = BodyOf<'post', '/auth/login'>
export type AuditEntry = ItemOf<'/audit-entries'>

export const accountApi = {
  logIn: (body: Credentials) => createRequest('post', '/auth/login', { body }),
  logOut: () => createRequest('post', '/auth/logout', {}),
  getOwner: () => createRequest('get', '/me', {}),
  setPin: (pin: string) => createRequest('post', '/pin', { body: { pin } }),
  changePin: (body: BodyOf<'put', '/pin'>) => createRequest('put', '/pin', { body }),
  verifyPin: (pin: string, { method, path, body }: ApiRequest) =>
    createRequest('post', '/pin/verify', { body: { pin, request: { method, path, body } } }),
  listAuditEntries: () => createRequest('get', '/audit-entries', {}),
}
