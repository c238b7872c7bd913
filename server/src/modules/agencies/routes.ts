import { definePlatformRoute } from '../../http/define-route.js'
import { idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { agencyInput } from './schemas.js'
import { saveAgency } from './service.js'

const putAgency = definePlatformRoute({
  method: 'put',
  path: '/platform/agencies/{id}',
  summary: 'Create or update an agency',
  params: idParams,
  body: agencyInput,
  response: idParams,
  async handle(context, { params, body }) {
    await saveAgency(context, params.id, body)
    return params
  },
})

export const agenciesModule: ServerModule = { name: 'agencies', routes: [putAgency] }
