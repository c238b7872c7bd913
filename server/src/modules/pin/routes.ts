import { z } from 'zod'
import { defineOwnerRoute, definePlatformRoute } from '../../http/define-route.js'
import { emptySchema, idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { runWithCorrectPin } from './pin-check.js'
import { issuePinToken } from './pin-tokens.js'
import { changePin, resetPin, setFirstPin } from './service.js'

const pinInput = z.string().regex(/^\d{6}$/, 'Expected 6 digits')

const postPin = defineOwnerRoute({
  method: 'post',
  path: '/pin',
  summary: 'Set the first PIN',
  body: z.object({ pin: pinInput }),
  response: emptySchema,
  async handle(context, { session, body }) {
    await setFirstPin(context, session, body.pin)
    return {}
  },
})

const putPin = defineOwnerRoute({
  method: 'put',
  path: '/pin',
  summary: 'Change the PIN',
  body: z.object({ currentPin: pinInput, newPin: pinInput }),
  response: emptySchema,
  async handle(context, { session, body }) {
    await changePin(context, session, body.currentPin, body.newPin)
    return {}
  },
})

const postPinVerification = defineOwnerRoute({
  method: 'post',
  path: '/pin/verify',
  summary: 'Exchange the PIN for a token that authorises one request for 2 minutes',
  body: z.object({
    pin: pinInput,
    request: z.object({
      method: z.string().max(10),
      path: z.string().max(500),
      body: z.unknown().optional(),
    }),
  }),
  response: z.object({ pinToken: z.string() }),
  handle: (context, { session, body }) =>
    runWithCorrectPin(context, session, body.pin, async (context) => ({
      pinToken: await issuePinToken(context, session, body.request),
    })),
})

const deletePin = definePlatformRoute({
  method: 'delete',
  path: '/platform/accounts/{id}/pin',
  summary: "Reset an owner's PIN and end their sessions",
  params: idParams,
  response: emptySchema,
  async handle(context, { params }) {
    await resetPin(context, params.id)
    return {}
  },
})

export const pinModule: ServerModule = {
  name: 'pin',
  routes: [postPin, putPin, postPinVerification, deletePin],
}
