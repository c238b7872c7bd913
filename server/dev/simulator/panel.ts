import type { Router } from 'express'
import type { Context } from '../../src/context.js'
import type { AdjustableClock } from '../adjustable-clock.js'
import type { FaultSwitch } from '../fault-switch.js'

export type ReceivedWebhook = { id: string; type: string; data: Record<string, unknown> }

export type Simulator = {
  url: string
  /** The server's context. It stands in for the platform's own records, for reading only. */
  context: Context
  clock: AdjustableClock
  faultSwitch: FaultSwitch
  webhooks: ReceivedWebhook[]
  /** Calls the platform API over HTTP, and throws its message on a refusal. */
  callPlatformApi: (method: string, path: string, body?: object) => Promise<unknown>
}

export type Field = {
  name: string
  label: string
  defaultValue?: string
  options?: readonly string[]
}

/** A form on the simulator's page, also callable as `POST /actions/{id}` with a JSON body. */
export type Action = {
  id: string
  label: string
  fields?: Field[]
  /** Returns the sentence that the page shows. Missing values hold their field's default. */
  run: (simulator: Simulator, values: Record<string, string>) => Promise<string>
}

export type Panel = {
  title: string
  actions: Action[]
  /** Adds the panel's own pages and endpoints to the simulator. */
  addRoutes?: (router: Router, simulator: Simulator) => void
}
