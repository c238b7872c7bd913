import { createRequest } from './request'
import type { BodyOf, ResponseOf } from './types'

export type BonusLevel = Required<ResponseOf<'get', '/bonus-levels'>['levels'][number]>
export type SimulationInput = BodyOf<'post', '/bonus-levels/simulation'>
export type Simulation = ResponseOf<'post', '/bonus-levels/simulation'>
export type CostComparison = NonNullable<Simulation['comparison']>

export const bonusLevelsApi = {
  getLevels: () => createRequest('get', '/bonus-levels', {}),
  saveLevels: (levels: BonusLevel[]) => createRequest('put', '/bonus-levels', { body: { levels } }),
  simulateLevels: (body: SimulationInput) =>
    createRequest('post', '/bonus-levels/simulation', { body }),
}
