import { eq } from 'drizzle-orm'
import {
  defineOwnerRoute,
  definePlatformRoute,
  definePublicRoute,
} from '../../http/define-route.js'
import { emptySchema, idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { getOwner, saveAccount } from './accounts.js'
import { deleteExpiredCredentialsJob } from './cleanup.js'
import { logIn } from './login.js'
import { accountInput, loginInput, loginOutput, ownerOutput } from './schemas.js'
import { revokeSessions } from './sessions.js'
import { sessions } from './tables.js'

const postLogin = definePublicRoute({
  method: 'post',
  path: '/auth/login',
  summary: 'Sign in with email and password',
  body: loginInput,
  response: loginOutput,
  handle: (context, { body, request }) => logIn(context, body, request.ip ?? ''),
})

const postLogout = defineOwnerRoute({
  method: 'post',
  path: '/auth/logout',
  summary: 'End this session',
  response: emptySchema,
  async handle(context, { session }) {
    await revokeSessions(context, eq(sessions.id, session.id))
    return {}
  },
})

const getMe = defineOwnerRoute({
  method: 'get',
  path: '/me',
  summary: 'Get the signed-in owner and their agency',
  response: ownerOutput,
  handle: (context, { session }) => getOwner(context, session.ownerId),
})

const putAccount = definePlatformRoute({
  method: 'put',
  path: '/platform/accounts/{id}',
  summary: 'Create or update an account',
  params: idParams,
  body: accountInput,
  response: idParams,
  async handle(context, { params, body }) {
    await saveAccount(context, params.id, body)
    return params
  },
})

export const authModule: ServerModule = {
  name: 'auth',
  routes: [postLogin, postLogout, getMe, putAccount],
  jobs: [deleteExpiredCredentialsJob],
}
