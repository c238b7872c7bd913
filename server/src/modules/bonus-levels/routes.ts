import { z } from 'zod'
import { defineOwnerRoute, definePinRoute } from '../../http/define-route.js'
import { monthSchema } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { bonusLevelOutput, levelTableInput, simulationOutput } from './schemas.js'
import { getBonusLevels, saveBonusLevels } from './service.js'
import { simulateLevels } from './simulation.js'

const levelsOutput = z.object({ levels: z.array(bonusLevelOutput) })

const getLevels = defineOwnerRoute({
  method: 'get',
  path: '/bonus-levels',
  summary: "Get the agency's bonus levels",
  response: levelsOutput,
  handle: async (context, { session }) => ({
    levels: await getBonusLevels(context, session.agencyId),
  }),
})

const putLevels = definePinRoute({
  method: 'put',
  path: '/bonus-levels',
  summary: 'Replace the bonus levels, from the next calculation on',
  body: z.object({ levels: levelTableInput }),
  response: levelsOutput,
  handle: async (context, { session, body }) => ({
    levels: await saveBonusLevels(context, session.agencyId, body.levels),
  }),
  describeAudit: () => ({ action: 'levels_saved' }),
})

const postSimulation = defineOwnerRoute({
  method: 'post',
  path: '/bonus-levels/simulation',
  summary: 'Compare what a draft table and the saved table cost on one month',
  body: z.object({ levels: levelTableInput, month: monthSchema.optional() }),
  response: simulationOutput,
  handle: (context, { session, body }) =>
    simulateLevels(context, session.agencyId, body.levels, body.month),
})

export const bonusLevelsModule: ServerModule = {
  name: 'bonus-levels',
  routes: [getLevels, putLevels, postSimulation],
}
