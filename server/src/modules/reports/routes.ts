import type { ServerModule } from '../module.js'
import { remindMissingReportsJob } from './reminder.js'

export const reportsModule: ServerModule = {
  name: 'reports',
  routes: [],
  jobs: [remindMissingReportsJob],
}
