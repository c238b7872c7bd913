import type { Route } from '../http/route.js'
import type { Webhook } from '../integrations/webhooks.js'
import type { Job } from '../jobs/job.js'
import type { SocketEvent } from '../realtime/event.js'

/** What one domain contributes to the server and to `openapi.json`. */
export type ServerModule = {
  name: string
  routes: Route[]
  jobs?: Job[]
  webhooks?: Webhook[]
  socketEvents?: SocketEvent[]
}
