import request, { type Test } from 'supertest'

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

export type Client = Record<Method, (path: string, body?: object) => Test>

export function createClient(url: string, token?: string): Client {
  const createMethod = (method: Method) => (path: string, body?: object) => {
    const test = request(url)[method](path)
    if (token) test.auth(token, { type: 'bearer' })
    return body ? test.send(body) : test
  }
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  }
}
